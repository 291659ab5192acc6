import { EmptyState } from '../common/components/EmptyState.js';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { openTab } from '../common/services/navigation.js';
import { ItineraryDetails } from './components/ItineraryDetails.js';
import { useTrip } from './hooks/useTrips.js';

export function ItineraryScreen({ route }) {
  const trip = useTrip(route.params.tripId);
  return (
    <ScrollScreen>
      {trip ? (
        <ItineraryDetails trip={trip} />
      ) : (
        <EmptyState
          icon="car-outline"
          title="This trip is no longer saved"
          message="Plan it again to see the museums on the way."
          action={{ label: 'Plan a trip', onPress: () => openTab('Trip') }}
        />
      )}
    </ScrollScreen>
  );
}
