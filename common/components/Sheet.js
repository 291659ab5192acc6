import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack.js';
import { spacing } from '../theme.js';
import { IconButton } from './IconButton.js';
import { SHEET_CHROME_PROPS } from './SheetChrome.js';
import { Text } from './Text.js';

function Backdrop(backdropProps) {
  return <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/**
 * A modal bottom sheet that is open while mounted. On iOS it renders behind a native modal
 * screen, so only tab and pushed screens use it. Its children have no navigation context.
 */
export function Sheet({ title, onClose, children }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    sheetRef.current.present();
  }, []);

  useAndroidBack(true, onClose);

  return (
    <BottomSheetModal
      {...SHEET_CHROME_PROPS}
      ref={sheetRef}
      topInset={insets.top}
      backdropComponent={Backdrop}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          <View style={styles.header}>
            <Text variant="section" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
