import { StyleSheet, View } from 'react-native';
import { spacing, surfaces } from '../theme.js';
import { SectionHeader } from './SectionHeader.js';

/** A padded card surface with an optional heading and an `accessory` beside it. */
export function Panel({ title, accessory, children, style, ...viewProps }) {
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {title && <SectionHeader title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...surfaces.card, gap: spacing.sm, padding: spacing.card },
});
