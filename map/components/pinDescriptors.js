import { StyleSheet, View } from 'react-native';
import { sizes } from '../../common/theme.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';
import { ClusterPin, RangePin } from './ClusterPin.js';
import { DotPin, MapPin } from './MapPin.js';
import { RouteEndPin, RouteStartPin, UserLocationPin } from './ReferencePins.js';

// Native markers consume presses, so the pins without an action stay below those with one.
const PIN_TYPES_IN_Z_ORDER = [
  'dot',
  'routeStart',
  'routeEnd',
  'userLocation',
  'marker',
  'cluster',
  'spiderfiedMarker',
  'selectedMarker',
];

const REFERENCE_PIN_COMPONENTS = {
  routeStart: RouteStartPin,
  routeEnd: RouteEndPin,
  userLocation: UserLocationPin,
};

function describeMarkerPin({ type, marker }, onMarkerPress) {
  const { id, title, coverageStatus, label } = marker;
  if (type === 'dot') return { Component: DotPin, props: { coverageStatus } };

  const name = label ? `${label}. ${title}` : title;
  return {
    Component: MapPin,
    props: { coverageStatus, label, isSelected: type === 'selectedMarker' },
    accessibilityLabel: `${name}, ${COVERAGE_BADGES[coverageStatus].label}, map pin`,
    onPress: () => onMarkerPress(id),
  };
}

// Longer numbers make a range wider than a pin.
const MAX_RANGE_END = 99;

/** Returns "4–9" for consecutive marker labels, otherwise the lowest as "4+". */
function formatLabelRange(markers) {
  const numbers = markers.map(({ label }) => Number(label));
  const first = Math.min(...numbers);
  const last = Math.max(...numbers);
  const isConsecutive = last - first + 1 === numbers.length;
  return isConsecutive && last <= MAX_RANGE_END ? `${first}–${last}` : `${first}+`;
}

function describeClusterPin(pin, onClusterPress) {
  const { cluster, markers, count, coveredCount, conditionalCount } = pin;
  const labelParts = [
    `Group of ${count} museums`,
    coveredCount > 0 && `${coveredCount} covered`,
    conditionalCount > 0 && `${conditionalCount} to confirm`,
  ];
  // Beside numbered pins, a count would read as another pin's number.
  const label = markers[0].label && formatLabelRange(markers);
  return {
    Component: label ? RangePin : ClusterPin,
    props: { count, coveredCount, conditionalCount, label },
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
    onPress: () => onClusterPress(cluster),
  };
}

function describePin(pin, { onMarkerPress, onClusterPress } = {}) {
  if (pin.marker) return describeMarkerPin(pin, onMarkerPress);
  if (pin.cluster) return describeClusterPin(pin, onClusterPress);
  return { Component: REFERENCE_PIN_COMPONENTS[pin.type], props: {} };
}

/**
 * Converts a laid-out pin to the descriptor that a `BaseMapView` mounts, centered on `lat` and
 * `lon`. Without `pressHandlers` the pin is decorative.
 */
export function createPinDescriptor(pin, pressHandlers) {
  const { Component, props, accessibilityLabel, onPress } = describePin(pin, pressHandlers);
  return {
    // Android rasterizes a marker and reads its zIndex once, so a changed pin must remount.
    key: [pin.key, pin.type, ...Object.values(props)].join('|'),
    lat: pin.lat,
    lon: pin.lon,
    zIndex: PIN_TYPES_IN_Z_ORDER.indexOf(pin.type) + 1,
    ...(pressHandlers && { accessibilityLabel, onPress }),
    element: (
      <View collapsable={false} style={styles.frame} testID={`pin-${pin.type}`}>
        <Component {...props} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
