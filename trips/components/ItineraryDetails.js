import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../common/components/Banner.js';
import { Button } from '../../common/components/Button.js';
import { IconButton } from '../../common/components/IconButton.js';
import { Text } from '../../common/components/Text.js';
import { useServices } from '../../common/hooks/useServices.js';
import { showRetryToast } from '../../common/stores/toastStore.js';
import { radii } from '../../common/theme.js';
import { MapView } from '../../map/components/MapView.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { useStopActions } from '../hooks/useStopActions.js';
import { useTripPlan } from '../hooks/useTrips.js';
import {
  ESTIMATE_NOTICE,
  formatItinerary,
  formatItinerarySummary,
} from '../rules/itineraryText.js';
import { getRouteRegion } from '../rules/routeGeometry.js';
import { createNumberedMarkers } from '../rules/tripPlan.js';
import { DeparturePill } from './DeparturePill.js';
import { ItineraryTimeline } from './ItineraryTimeline.js';

function useShareAction({ title, message }) {
  const { shareText } = useServices();
  return useCallback(
    async function shareItinerary() {
      try {
        await shareText({ title, message });
      } catch {
        showRetryToast("The itinerary couldn't be shared.", shareItinerary);
      }
    },
    [shareText, title, message],
  );
}

export function ItineraryDetails({ trip }) {
  const navigation = useNavigation();
  const units = useUnits();
  const plan = useTripPlan(trip);
  const stopActions = useStopActions(trip.id);
  const shareItinerary = useShareAction(formatItinerary({ trip, plan, units }));
  const markers = useMemo(() => createNumberedMarkers(plan.stops), [plan.stops]);
  const region = useMemo(() => getRouteRegion(trip.geometry, markers), [trip.geometry, markers]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton icon="share-outline" label="Share" variant="plain" onPress={shareItinerary} />
      ),
    });
  }, [navigation, shareItinerary]);

  return (
    <>
      <MapView
        isInteractive={false}
        accessibilityLabel="Map of the route and its stops"
        style={styles.map}
        region={region}
        route={trip.geometry}
        markers={markers}
      />
      <View style={styles.titles}>
        <Text variant="heading" role="heading">
          {`Trip to ${trip.endLabel}`}
        </Text>
        <Text variant="secondary">{formatItinerarySummary(plan, units)}</Text>
        <DeparturePill tripId={trip.id} plan={plan} />
      </View>
      {plan.missingItems.map((item) => (
        <Banner
          key={item.museumId}
          icon="alert-circle-outline"
          title={`${item.museumName} is no longer listed`}
          message="It may have closed or left its program. The times below leave it out."
          action={{ label: 'Remove stop', onPress: () => stopActions.removeItem(item) }}
        />
      ))}
      <ItineraryTimeline trip={trip} plan={plan} stopActions={stopActions} />
      <View style={styles.buttons}>
        <Button label="Share itinerary" icon="share-outline" onPress={shareItinerary} />
        <Button
          label="Add stops"
          icon="add"
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text variant="secondary" style={styles.notice}>
        {ESTIMATE_NOTICE}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 2, borderRadius: radii.sheet },
  titles: { alignItems: 'flex-start', gap: 4 },
  buttons: { gap: 10, marginTop: 4 },
  notice: { textAlign: 'center' },
});
