import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_CHROME_PROPS } from '../../common/components/SheetChrome.js';
import { useAndroidBack } from '../../common/hooks/useAndroidBack.js';
import { shadows, spacing } from '../../common/theme.js';
import { EXPANDED_INDEX, HALF_INDEX, useSheetLayout } from '../hooks/useSheetLayout.js';
import { useStopActions } from '../hooks/useStopActions.js';
import { useTripPlan } from '../hooks/useTrips.js';
import { filterEntries, NO_FILTERS } from '../rules/tripPlan.js';
import { CorridorFooter } from './CorridorFooter.js';
import { CorridorHeader } from './CorridorHeader.js';
import { CorridorRow } from './CorridorRow.js';
import { EndpointCard } from './EndpointCard.js';
import { ITINERARY_BUTTON_CLEARANCE, ItineraryButton } from './ItineraryButton.js';
import { RouteMap } from './RouteMap.js';

const getEntryKey = ({ museum }) => museum.id;

/** The Trip tab while a trip is open: map, endpoint card and the sheet of museums on the way. */
export function TripRoute({ planner }) {
  const { trip } = planner;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const plan = useTripPlan(trip);
  const entries = useMemo(() => filterEntries(plan.entries, filters), [plan.entries, filters]);
  const stopActions = useStopActions(trip.id);
  const hasStops = trip.itineraryItems.length > 0;
  const footerHeight = hasStops ? ITINERARY_BUTTON_CLEARANCE : 0;
  const { snapPoints, mapPadding, isExpanded, setSheetIndex, measureHeight } =
    useSheetLayout(footerHeight);

  const toggleExpanded = () =>
    sheetRef.current.snapToIndex(isExpanded ? HALF_INDEX : EXPANDED_INDEX);
  useAndroidBack(useIsFocused(), isExpanded ? toggleExpanded : planner.closeTrip);

  // The expanded sheet hides the endpoint card, which shows a request's progress or failure.
  const hasRequestStatus = planner.isPending || Boolean(planner.failure);
  useEffect(() => {
    if (hasRequestStatus) sheetRef.current.snapToIndex(HALF_INDEX);
  }, [hasRequestStatus]);

  const openMuseum = useCallback(
    (museumId) => navigation.navigate('MuseumSheet', { museumId }),
    [navigation],
  );

  const renderRow = ({ item: entry, index }) => (
    <CorridorRow
      entry={entry}
      pinLabel={String(index + 1)}
      departureDate={plan.departureDate}
      isLast={index === entries.length - 1}
      stopActions={stopActions}
      onOpenMuseum={openMuseum}
    />
  );

  return (
    <View style={styles.screen} onLayout={measureHeight('screen')}>
      <RouteMap
        geometry={trip.geometry}
        entries={entries}
        padding={mapPadding}
        onOpenMuseum={openMuseum}
      />
      <View
        style={[styles.cardContainer, { paddingTop: insets.top + spacing.sm }]}
        onLayout={measureHeight('card')}
      >
        <EndpointCard planner={planner} style={styles.card} />
      </View>
      <BottomSheet
        {...SHEET_CHROME_PROPS}
        ref={sheetRef}
        index={HALF_INDEX}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        onChange={setSheetIndex}
      >
        <CorridorHeader
          trip={trip}
          plan={plan}
          museumCount={entries.length}
          filters={filters}
          isExpanded={isExpanded}
          onChangeFilters={setFilters}
          onToggleExpanded={toggleExpanded}
          onLayout={measureHeight('header')}
        />
        <BottomSheetFlatList
          key={trip.id}
          testID="corridor-list"
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={renderRow}
          windowSize={7}
          contentContainerStyle={{ paddingBottom: footerHeight + spacing.gutter }}
          ListFooterComponent={
            <CorridorFooter
              trip={trip}
              visibleCount={entries.length}
              hiddenCount={plan.entries.length - entries.length}
              filters={filters}
              onClearFilters={() => setFilters(NO_FILTERS)}
            />
          }
        />
      </BottomSheet>
      {hasStops && (
        <ItineraryButton
          plan={plan}
          onPress={() => navigation.navigate('Itinerary', { tripId: trip.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cardContainer: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  card: { boxShadow: shadows.floating },
});
