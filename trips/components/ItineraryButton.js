import { StyleSheet } from 'react-native';
import { Button } from '../../common/components/Button.js';
import { formatCount } from '../../common/rules/format.js';
import { radii, shadows, sizes, spacing } from '../../common/theme.js';
import { hasScheduleConflict } from '../rules/arrival.js';

export const ITINERARY_BUTTON_CLEARANCE = sizes.touchTarget + spacing.md;

export function ItineraryButton({ plan: { stops, missingItems }, onPress }) {
  const conflictCount = stops.filter(hasScheduleConflict).length + missingItems.length;
  const label = `Itinerary · ${formatCount(stops.length + missingItems.length, 'stop')}`;
  return (
    <Button
      label={label}
      aria-label={conflictCount > 0 ? `${label}, ${conflictCount} to check` : label}
      icon={conflictCount > 0 ? 'warning' : 'list'}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
