import { StyleSheet, View } from 'react-native';
import { radii, surfaces } from '../theme.js';

function SheetBackground({ style }) {
  return <View style={[styles.background, style]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** Props that give a `@gorhom/bottom-sheet` the app's look. */
export const SHEET_CHROME_PROPS = {
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  // By default the sheet is one accessibility element, which hides its content from VoiceOver.
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
};

const styles = StyleSheet.create({
  background: { ...surfaces.sheet, pointerEvents: 'none' },
  handle: {
    ...surfaces.sheetHandle,
    alignSelf: 'center',
    marginVertical: 8,
    borderRadius: radii.pill,
  },
});
