import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { colors, radii, spacing } from '../../common/theme.js';
import { CardPhoto } from './CardPhoto.js';
import { PhotoViewer } from './PhotoViewer.js';

/** Thumbnails of the issued card that open at full screen. */
export function DeskPhotos({ photos }) {
  const [enlargedSide, setEnlargedSide] = useState(null);
  return (
    <View style={styles.photos}>
      {photos.map((photo) => (
        <Touchable
          key={photo.side}
          aria-label={`Enlarge the ${photo.side} of your card`}
          style={styles.photo}
          onPress={() => setEnlargedSide(photo.side)}
        >
          <CardPhoto photo={photo} />
          <View style={styles.caption}>
            <Icon name="expand" size={13} />
            <Text variant="badge" color={colors.text}>
              {photo.label}
            </Text>
          </View>
        </Touchable>
      ))}
      {enlargedSide !== null && (
        <PhotoViewer
          photos={photos}
          side={enlargedSide}
          onChangeSide={setEnlargedSide}
          onClose={() => setEnlargedSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.sm },
  photo: { flex: 1 },
  caption: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.overlay,
  },
});
