import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../common/components/IconButton.js';
import { Pill } from '../../../common/components/Pill.js';
import { MAX_FONT_SCALE } from '../../../common/components/Text.js';
import { colors, sizes, spacing } from '../../../common/theme.js';
import { MapView } from '../../../map/components/MapView.js';
import { useDevicePosition } from '../../../map/hooks/useLocation.js';
import { NearbyFilterPills } from './NearbyFilterPills.js';
import { NearbySheet } from './NearbySheet.js';

const COLLAPSED_SHEET_HEIGHT = 76;
const MIDDLE_SHEET_HEIGHT_RATIO = 0.37;
const MIDDLE_SNAP_INDEX = 1;
const FILTER_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

function useSnapPoints() {
  const { height, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return useMemo(
    () => [COLLAPSED_SHEET_HEIGHT * textScale, height * MIDDLE_SHEET_HEIGHT_RATIO, '100%'],
    [height, textScale],
  );
}

/** The full map. `region` is where it opens and where the recenter button returns to. */
export function NearbyMap({ markers, region, filterState, ...sheetProps }) {
  const insets = useSafeAreaInsets();
  const position = useDevicePosition();
  const snapPoints = useSnapPoints();
  const mapRef = useRef(null);
  const sheetRef = useRef(null);
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false);
  const [selectedMuseumId, setSelectedMuseumId] = useState();
  const [searchedRegion, setSearchedRegion] = useState(null);
  const [unsearchedRegion, setUnsearchedRegion] = useState(null);
  const topInset = insets.top + FILTER_BAR_HEIGHT;

  function handleRegionChange(visibleRegion, { isGesture }) {
    setUnsearchedRegion((current) => (isGesture || current ? visibleRegion : null));
  }

  function searchRegion(nextRegion) {
    setSearchedRegion(nextRegion);
    setUnsearchedRegion(null);
    setSelectedMuseumId(undefined);
  }

  function recenterMap() {
    searchRegion(null);
    mapRef.current.moveToRegion(region);
  }

  function selectMuseum(museumId) {
    setSelectedMuseumId(museumId);
    sheetRef.current.snapToIndex(MIDDLE_SNAP_INDEX);
  }

  return (
    <View style={styles.screen}>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of museums"
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        padding={{ top: topInset, bottom: snapPoints[isSheetCollapsed ? 0 : MIDDLE_SNAP_INDEX] }}
        markers={markers}
        selectedMarkerId={selectedMuseumId}
        userLocation={position}
        onMarkerPress={selectMuseum}
        onRegionChange={handleRegionChange}
        onPress={() => setSelectedMuseumId(undefined)}
      />
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}>
        <NearbyFilterPills filterState={filterState} />
        <View style={styles.controls}>
          <View style={styles.searchControl}>
            {unsearchedRegion && (
              <Pill
                icon="search"
                label="Search this area"
                onPress={() => searchRegion(unsearchedRegion)}
              />
            )}
          </View>
          <IconButton
            icon="locate"
            label="Recentre map"
            variant="floating"
            color={colors.link}
            onPress={recenterMap}
          />
        </View>
      </View>
      <NearbySheet
        {...sheetProps}
        ref={sheetRef}
        index={MIDDLE_SNAP_INDEX}
        snapPoints={snapPoints}
        topInset={topInset}
        filterState={filterState}
        searchedRegion={searchedRegion}
        selectedMuseumId={selectedMuseumId}
        onChange={(snapIndex) => setIsSheetCollapsed(snapIndex === 0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { gap: spacing.sm, pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  searchControl: {
    flex: 1,
    alignItems: 'center',
    marginLeft: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
});
