import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../common/components/EmptyState.js';
import { ListGroup } from '../../../common/components/ListGroup.js';
import { ListRow } from '../../../common/components/ListRow.js';
import { ScrollScreen } from '../../../common/components/ScrollScreen.js';
import { SectionHeader } from '../../../common/components/SectionHeader.js';
import { Skeleton } from '../../../common/components/Skeleton.js';
import { TextButton } from '../../../common/components/TextButton.js';
import { spacing } from '../../../common/theme.js';
import { PlaceList } from '../../../map/components/PlaceList.js';
import { PlacePicker } from '../../../map/components/PlacePicker.js';
import { useLocationStatus } from '../../../map/hooks/useLocation.js';
import { useLocationIssue } from '../../hooks/useLocationIssue.js';
import { useRecentSearches } from '../../hooks/useRecentSearches.js';
import { LocationBanner } from './LocationBanner.js';

function RecentPlaces({ onSelectPlace }) {
  const places = useRecentSearches().filter(({ type }) => type === 'place');
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent places" style={styles.recentHeader} />
      <PlaceList places={places} onSelectPlace={onSelectPlace} />
    </>
  );
}

function MissingOriginState({ onUseDeviceLocation }) {
  const status = useLocationStatus();
  if (status === 'locating') return <Skeleton label="Finding your location" rowCount={5} />;
  if (status === 'notAsked') {
    return (
      <EmptyState
        icon="navigate"
        title="See the museums around you"
        message="Rotunda uses your location to sort museums by distance, right on this phone."
        action={{ label: 'Use my location', onPress: onUseDeviceLocation }}
      />
    );
  }
  return (
    <EmptyState
      icon="map"
      title="Where do you want to look?"
      message="Enter a town in the US, Canada or Mexico to see the museums closest to it."
    />
  );
}

/** Replaces the list while there is no origin, or while the user changes it (`hasOrigin`). */
export function OriginChooser({
  hasOrigin,
  onFocus,
  onSelectPlace,
  onUseDeviceLocation,
  onCancel,
}) {
  const issue = useLocationIssue();
  const [placeText, setPlaceText] = useState('');
  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      {hasOrigin && (
        <SectionHeader
          title="Change place"
          accessory={<TextButton label="Cancel" onPress={onCancel} />}
          style={styles.header}
        />
      )}
      {!hasOrigin && issue && <LocationBanner issue={issue} />}
      <PlacePicker
        aria-label="Enter a place"
        offlineMessage="The Search tab still finds museums by name or town."
        autoFocus={hasOrigin}
        value={placeText}
        onChangeText={setPlaceText}
        onFocus={onFocus}
        onSelectPlace={onSelectPlace}
      />
      {hasOrigin && (
        <ListGroup>
          <ListRow
            icon="navigate"
            title="Use current location"
            accessory={null}
            onPress={onUseDeviceLocation}
          />
        </ListGroup>
      )}
      <RecentPlaces onSelectPlace={onSelectPlace} />
      {!hasOrigin && <MissingOriginState onUseDeviceLocation={onUseDeviceLocation} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  recentHeader: { marginTop: spacing.sm },
  header: { marginBottom: -spacing.sm },
});
