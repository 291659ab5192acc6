import { StyleSheet, View } from 'react-native';
import { Pill } from '../../common/components/Pill.js';
import { PillRow } from '../../common/components/PillRow.js';
import { SectionHeader } from '../../common/components/SectionHeader.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { formatCount } from '../../common/rules/format.js';
import { sizes, spacing } from '../../common/theme.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { formatRouteSummary } from '../rules/tripText.js';
import { CorridorPill } from './CorridorPill.js';
import { DeparturePill } from './DeparturePill.js';

const FILTER_LABELS = { isCoveredOnly: 'Covered only', isOpenOnly: 'Open on arrival' };

export function CorridorHeader({
  trip,
  plan,
  museumCount,
  filters,
  isExpanded,
  onChangeFilters,
  onToggleExpanded,
  onLayout,
}) {
  const title = `${museumCount > 0 ? formatCount(museumCount, 'museum') : 'None found'} on the way`;
  const summary = formatRouteSummary(trip, useUnits());
  return (
    <View style={styles.header} onLayout={onLayout}>
      <Touchable
        aria-label={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        style={styles.title}
        onPress={onToggleExpanded}
      >
        <SectionHeader title={title} accessory={<Text variant="secondary">{summary}</Text>} />
      </Touchable>
      <PillRow>
        <CorridorPill trip={trip} />
        <DeparturePill tripId={trip.id} plan={plan} />
        {Object.entries(FILTER_LABELS).map(([key, label]) => (
          <Pill
            key={key}
            label={label}
            isSelected={filters[key]}
            onPress={() => onChangeFilters({ ...filters, [key]: !filters[key] })}
          />
        ))}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  title: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
