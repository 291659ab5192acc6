import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { colors, mapColors, radii } from '../../common/theme.js';

export function UserLocationPin() {
  return (
    <View style={[styles.circle, styles.halo]}>
      <View style={[styles.circle, styles.userLocation]} />
    </View>
  );
}

export function RouteStartPin() {
  return <View style={[styles.circle, styles.routeStart]} />;
}

export function RouteEndPin() {
  return (
    <View style={[styles.circle, styles.routeEnd]}>
      <Icon name="flag" size={14} color={mapColors.routeOutline} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  halo: { width: 40, backgroundColor: colors.primaryHalo },
  userLocation: {
    width: 17,
    borderWidth: 2.5,
    borderColor: colors.text,
    backgroundColor: colors.primary,
  },
  routeStart: {
    width: 16,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: mapColors.routeOutline,
  },
  routeEnd: {
    width: 28,
    borderWidth: 2,
    borderColor: mapColors.routeOutline,
    backgroundColor: colors.text,
  },
});
