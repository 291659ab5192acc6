import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../common/components/ListGroup.js';
import { ListRow } from '../../../common/components/ListRow.js';
import { Pill } from '../../../common/components/Pill.js';
import { Text } from '../../../common/components/Text.js';
import { useExclusiveAction } from '../../../common/hooks/useExclusiveAction.js';
import { colors, spacing } from '../../../common/theme.js';
import { useChosenPlace } from '../../../map/hooks/useLocation.js';
import { refreshLocation } from '../../../map/stores/locationStore.js';
import { useMemberships } from '../../../memberships/hooks/useMemberships.js';
import { useLocationIssue } from '../../hooks/useLocationIssue.js';
import { MuseumList } from '../MuseumList.js';
import { StaleDataBanner } from '../StaleDataBanner.js';
import { LocationBanner } from './LocationBanner.js';
import { MapPreview } from './MapPreview.js';
import { NearbyEmptyState } from './NearbyEmptyState.js';
import { NearbyFilterPills } from './NearbyFilterPills.js';

function OriginNotice({ onUseDeviceLocation }) {
  const chosenPlace = useChosenPlace();
  const issue = useLocationIssue();
  if (chosenPlace) {
    return (
      <Pill
        icon="navigate"
        label="Back to current location"
        style={styles.backPill}
        onPress={onUseDeviceLocation}
      />
    );
  }
  return issue ? <LocationBanner issue={issue} /> : null;
}

function MembershipInvitation() {
  const navigation = useNavigation();
  if (useMemberships().length > 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="card-outline"
        title="Add your membership"
        subtitle="See which of these honour it"
        onPress={() => navigation.navigate('MembershipForm')}
      />
    </ListGroup>
  );
}

export function NearbyList({
  items,
  markers,
  region,
  filterState,
  onPressMuseum,
  onShowMap,
  onUseDeviceLocation,
}) {
  const listRef = useRef(null);
  const [refreshPosition, isRefreshing] = useExclusiveAction(() => refreshLocation());
  useScrollToTop(listRef);

  const header = (
    <View style={styles.header}>
      <OriginNotice onUseDeviceLocation={onUseDeviceLocation} />
      <MapPreview region={region} markers={markers} onPress={onShowMap} />
      <NearbyFilterPills filterState={filterState} style={styles.pills} />
      {filterState.filters.isOpenNow && (
        <Text variant="secondary">Museums with no listed hours are hidden.</Text>
      )}
      <StaleDataBanner />
      {items.length > 0 && <MembershipInvitation />}
    </View>
  );

  return (
    <MuseumList
      ref={listRef}
      items={items}
      ListHeaderComponent={header}
      ListEmptyComponent={<NearbyEmptyState filterState={filterState} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.secondary}
          colors={[colors.link]}
          progressBackgroundColor={colors.control}
          onRefresh={refreshPosition}
        />
      }
      onPressMuseum={onPressMuseum}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  backPill: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
  pills: { marginHorizontal: -spacing.gutter, marginVertical: -2 },
});
