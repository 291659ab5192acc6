import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

/**
 * Jest's `BaseMapView`. Pins are buttons, and the camera reaches `targetRegion` at once. To pan:
 * `fireEvent(screen.getByTestId('base-map'), 'regionChange', region, { isGesture: true })`.
 */
export function FakeMapView({ currentRegion, targetRegion, pins, route, onRegionChange, onPress }) {
  const reportRegion = useEffectEvent((region) => onRegionChange?.(region, { isGesture: false }));

  useEffect(() => {
    if (targetRegion) reportRegion(targetRegion);
  }, [targetRegion]);

  return (
    <View
      testID="base-map"
      region={currentRegion}
      route={route}
      onRegionChange={onRegionChange}
      onPress={onPress}
    >
      {pins.map((pin) =>
        pin.onPress ? (
          <Pressable
            key={pin.key}
            role="button"
            aria-label={pin.accessibilityLabel}
            onPress={pin.onPress}
          >
            {pin.element}
          </Pressable>
        ) : (
          <View key={pin.key}>{pin.element}</View>
        ),
      )}
    </View>
  );
}
