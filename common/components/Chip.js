import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme.js';
import { Text } from './Text.js';

/** A neutral outlined label, used for program codes. */
export function Chip({ label }) {
  return (
    <View style={styles.chip}>
      <Text variant="badge" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  label: { fontSize: 11, fontWeight: '600', letterSpacing: 0.3 },
});
