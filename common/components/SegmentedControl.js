import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, surfaces } from '../theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is `{ value, label }[]`; `label` is the accessible name of the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? colors.text : colors.secondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { ...surfaces.card, flexDirection: 'row', borderRadius: radii.control },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.badge },
  selectedSegment: { backgroundColor: colors.controlSelected },
  label: { textAlign: 'center' },
});
