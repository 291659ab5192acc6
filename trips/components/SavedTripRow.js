import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../common/components/IconButton.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { useNow } from '../../common/hooks/useClock.js';
import { formatCount } from '../../common/rules/format.js';
import { showToast } from '../../common/stores/toastStore.js';
import { colors, spacing, surfaces, tones } from '../../common/theme.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { getUpcomingDeparture } from '../rules/savedTrips.js';
import { formatDeparture, formatRouteSummary, formatTripTitle } from '../rules/tripText.js';
import { deleteTrip, restoreTrip } from '../stores/tripStore.js';
import { RouteThumbnail } from './RouteThumbnail.js';

function formatPlanSummary(trip, now) {
  const stopCount = trip.itineraryItems.length;
  const departureAt = getUpcomingDeparture(trip, now);
  return [
    stopCount > 0 && formatCount(stopCount, 'stop'),
    departureAt && formatDeparture(new Date(departureAt), now),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SavedTripRow({ trip, onOpen }) {
  const title = formatTripTitle(trip);
  const routeSummary = formatRouteSummary(trip, useUnits());
  const planSummary = formatPlanSummary(trip, useNow());

  function deleteWithUndo() {
    deleteTrip(trip.id);
    showToast('Trip deleted', { label: 'Undo', onPress: () => restoreTrip(trip) });
  }

  return (
    <View style={styles.row}>
      <Touchable
        testID="saved-trip"
        aria-label={[title, routeSummary, planSummary].filter(Boolean).join(', ')}
        style={styles.summary}
        onPress={() => onOpen(trip.id)}
      >
        <RouteThumbnail geometry={trip.geometry} />
        <View style={styles.text}>
          <Text variant="rowTitle">{trip.endLabel}</Text>
          <Text variant="secondary">{`From ${trip.startLabel}`}</Text>
          <Text variant="secondary">{routeSummary}</Text>
          {planSummary ? (
            <Text variant="secondary" color={tones.info.foreground}>
              {planSummary}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete ${title}`}
        variant="plain"
        color={colors.secondary}
        onPress={deleteWithUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.card, flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.card,
  },
  text: { flex: 1, gap: 1 },
});
