import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../common/components/IconButton.js';
import { SegmentedControl } from '../../common/components/SegmentedControl.js';
import { colors, spacing } from '../../common/theme.js';
import { CardPhoto } from './CardPhoto.js';

/** Returns the style that makes a photo fill the `{ width, height }` area after its rotation. */
function getRotatedStyle({ width, height }, rotationDegrees) {
  const [frameWidth, frameHeight] = rotationDegrees % 180 === 0 ? [width, height] : [height, width];
  return {
    position: 'absolute',
    width: frameWidth,
    aspectRatio: frameWidth / frameHeight,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
}

/** A full-screen view of `photos`, open while mounted. */
export function PhotoViewer({ photos, side, onChangeSide, onClose }) {
  const insets = useSafeAreaInsets();
  const [areaSize, setAreaSize] = useState(null);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  return (
    <Modal animationType="fade" aria-label="Photo of your card" onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.toolbar}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
          {photos.length > 1 && (
            <SegmentedControl
              label="Side of the card"
              options={photos.map((photo) => ({ value: photo.side, label: photo.label }))}
              value={side}
              style={styles.sides}
              onChange={onChangeSide}
            />
          )}
          <IconButton
            icon="refresh"
            label="Rotate photo"
            onPress={() => setRotationDegrees(rotationDegrees + 90)}
          />
        </View>
        <View style={styles.area} onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}>
          <CardPhoto
            photo={photos.find((photo) => photo.side === side)}
            style={areaSize && getRotatedStyle(areaSize, rotationDegrees)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  sides: { flex: 1 },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
