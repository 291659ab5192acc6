import { StyleSheet, View } from 'react-native';
import { Button } from '../../common/components/Button.js';
import { Text } from '../../common/components/Text.js';
import { formatCount } from '../../common/rules/format.js';
import { spacing } from '../../common/theme.js';
import { useMemberships } from '../../memberships/hooks/useMemberships.js';
import { DirectoryNotice } from '../../museums/components/DirectoryNotice.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { ESTIMATE_NOTICE } from '../rules/itineraryText.js';
import { MAX_CORRIDOR_KM } from '../rules/tripSchema.js';
import { formatWholeDistance } from '../rules/tripText.js';
import { setCorridorWidth } from '../stores/tripStore.js';

function HiddenMuseumsNotice({ hiddenCount, filters, onClearFilters }) {
  const hasMembership = useMemberships().length > 0;
  const sentences = [
    `Your filters hide ${formatCount(hiddenCount, 'museum')}.`,
    filters.isCoveredOnly && !hasMembership && 'Add your membership in Card to see coverage.',
    filters.isOpenOnly && 'Those without listed hours may still be open.',
  ];
  return (
    <>
      <Text style={styles.text}>{sentences.filter(Boolean).join(' ')}</Text>
      <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
    </>
  );
}

function EmptyCorridorNotice({ trip }) {
  const units = useUnits();
  return (
    <>
      <Text style={styles.text}>
        {`No listed museum is within ${formatWholeDistance(trip.corridorKm, units)} of this route.`}
      </Text>
      {trip.corridorKm < MAX_CORRIDOR_KM && (
        <Button
          label={`Look within ${formatWholeDistance(MAX_CORRIDOR_KM, units)}`}
          onPress={() => setCorridorWidth(trip.id, MAX_CORRIDOR_KM)}
        />
      )}
    </>
  );
}

export function CorridorFooter({ trip, visibleCount, ...filterProps }) {
  const isFiltered = filterProps.hiddenCount > 0;
  return (
    <View style={styles.footer}>
      {isFiltered && <HiddenMuseumsNotice {...filterProps} />}
      {!isFiltered && visibleCount === 0 && <EmptyCorridorNotice trip={trip} />}
      {visibleCount > 0 ? (
        <Text variant="secondary" style={styles.text}>
          {ESTIMATE_NOTICE}
        </Text>
      ) : (
        <DirectoryNotice />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  text: { textAlign: 'center' },
});
