import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../common/components/IconButton.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { spacing } from '../../common/theme.js';
import { MapPin } from '../../map/components/MapPin.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { describeArrival, getArrivalNotes } from '../rules/arrivalText.js';
import { formatRoutePosition } from '../rules/tripText.js';
import { ArrivalSummary } from './ArrivalSummary.js';
import { TimelineRow } from './TimelineRow.js';

export const CorridorRow = memo(function CorridorRow({
  entry,
  pinLabel,
  departureDate,
  isLast,
  stopActions,
  onOpenMuseum,
}) {
  const { museum, item, coverageStatus } = entry;
  const position = formatRoutePosition(entry, useUnits());
  const statusText = describeArrival(entry, departureDate);
  const accessibleNameParts = [
    `${pinLabel}. ${museum.name}`,
    position,
    statusText.label + statusText.detail,
    ...getArrivalNotes(entry),
    COVERAGE_BADGES[coverageStatus].label,
    ...museum.programs,
  ];

  return (
    <TimelineRow
      marker={<MapPin coverageStatus={coverageStatus} label={pinLabel} />}
      isLast={isLast}
      style={styles.row}
    >
      <Touchable
        testID="corridor-row"
        aria-label={accessibleNameParts.join(', ')}
        style={styles.summary}
        onPress={() => onOpenMuseum(museum.id)}
      >
        <Text variant="rowTitle" style={styles.indentedText}>
          {museum.name}
        </Text>
        <Text variant="secondary" style={styles.indentedText}>
          {position}
        </Text>
        <ArrivalSummary entry={entry} statusText={statusText} />
      </Touchable>
      <IconButton
        icon={item ? 'checkmark' : 'add'}
        label={`${item ? 'Remove' : 'Add'} stop at ${museum.name}`}
        variant={item ? 'primary' : 'filled'}
        style={styles.button}
        onPress={() => stopActions.toggleEntry(entry)}
      />
    </TimelineRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.card, paddingRight: spacing.gutter },
  summary: { flex: 1, gap: 1, paddingTop: spacing.xs, paddingBottom: spacing.gutter },
  indentedText: { marginRight: 50 },
  button: { position: 'absolute', top: 0, right: 0 },
});
