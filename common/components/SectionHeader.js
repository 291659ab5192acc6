import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import { Text } from './Text.js';

export function SectionHeader({ title, accessory, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
