import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Marker } from 'react-native-maps';
import { sizes } from '../../../common/theme.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Orders `pins` so that mounted pins keep their relative order and new pins come last. */
function useMountOrder(pins) {
  const [mountedKeys, setMountedKeys] = useState([]);
  const pinsByKey = new Map(pins.map((pin) => [pin.key, pin]));
  const retainedKeys = mountedKeys.filter((key) => pinsByKey.has(key));
  const keys = [...new Set([...retainedKeys, ...pinsByKey.keys()])];
  if (retainedKeys.length < Math.max(mountedKeys.length, keys.length)) setMountedKeys(keys);
  return keys.map((key) => pinsByKey.get(key));
}

export function PinLayer({ pins, onPinPress }) {
  const orderedPins = useMountOrder(pins);
  // Android stops rasterizing a marker a few frames after it mounts, whatever tracksViewChanges
  // says, so a glyph whose font loads later would stay blank.
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  if (!isFontLoaded && !fontError) return null;

  return orderedPins.map((pin) => (
    <Marker
      key={pin.key}
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={CENTER_ANCHOR}
      style={Platform.OS === 'android' && styles.unsortedMarker}
      zIndex={pin.zIndex}
      accessible={Boolean(pin.onPress)}
      accessibilityRole="button"
      accessibilityLabel={pin.accessibilityLabel}
      stopPropagation
      onPress={() => onPinPress(pin)}
    >
      {pin.element}
    </Marker>
  ));
}

const styles = StyleSheet.create({
  // React Native sorts positioned children by zIndex, which would undo the mount order.
  unsortedMarker: { position: 'static', width: sizes.touchTarget, height: sizes.touchTarget },
});
