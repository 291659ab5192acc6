import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../common/components/Banner.js';
import { Button } from '../../common/components/Button.js';
import { SectionHeader } from '../../common/components/SectionHeader.js';
import { Skeleton } from '../../common/components/Skeleton.js';
import { TabScreen } from '../../common/components/TabScreen.js';
import { Text } from '../../common/components/Text.js';
import { useIsOnline } from '../../common/hooks/useIsOnline.js';
import { OFFLINE_MESSAGE } from '../../common/rules/requestErrors.js';
import { colors, spacing } from '../../common/theme.js';
import { useSavedTrips } from '../hooks/useTrips.js';
import { MAX_SAVED_TRIP_COUNT } from '../rules/savedTrips.js';
import { EndpointCard } from './EndpointCard.js';
import { SavedTripRow } from './SavedTripRow.js';
import { TripIllustration } from './TripIllustration.js';

function TripIntroduction({ endpoints }) {
  const navigation = useNavigation();
  const field = endpoints.start ? 'end' : 'start';
  return (
    <View style={styles.introduction}>
      <TripIllustration />
      <Text variant="heading" role="heading" style={styles.heading}>
        Museums on your way
      </Text>
      <Text color={colors.secondary} style={styles.centeredText}>
        {"See which ones honour your card, and whether they're open when you arrive."}
      </Text>
      <Button
        label="Plan a trip"
        icon="car"
        style={styles.button}
        onPress={() => navigation.navigate('TripEndpoint', { field })}
      />
    </View>
  );
}

function SavedTrips({ planner }) {
  const trips = useSavedTrips();
  if (trips.length === 0) return <TripIntroduction endpoints={planner.endpoints} />;
  return (
    <View style={styles.trips}>
      <SectionHeader title="Saved trips" />
      {trips.map((trip) => (
        <SavedTripRow key={trip.id} trip={trip} onOpen={planner.openTrip} />
      ))}
      <Text variant="secondary" style={styles.centeredText}>
        {`Your last ${MAX_SAVED_TRIP_COUNT} trips stay on this phone and open offline.`}
      </Text>
    </View>
  );
}

/** The Trip tab while no trip is open. */
export function TripHome({ planner }) {
  const isOnline = useIsOnline();
  return (
    <TabScreen title="Trip">
      <ScrollView contentContainerStyle={styles.content}>
        <EndpointCard planner={planner} />
        {!isOnline && !planner.failure && (
          <Banner
            icon="cloud-offline-outline"
            title={OFFLINE_MESSAGE}
            message="Until you're online, only saved trips open."
          />
        )}
        {planner.isPending ? (
          <Skeleton label="Finding museums on the way" />
        ) : (
          <SavedTrips planner={planner} />
        )}
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter, paddingTop: 0 },
  introduction: { flexGrow: 1, gap: spacing.sm },
  heading: { marginTop: spacing.md, textAlign: 'center' },
  centeredText: { textAlign: 'center' },
  button: { marginTop: spacing.md },
  trips: { gap: 10 },
});
