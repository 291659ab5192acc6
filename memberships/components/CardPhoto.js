import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { useServices } from '../../common/hooks/useServices.js';
import { colors, radii, sizes, spacing } from '../../common/theme.js';

/** Shows the whole of a `listCardPhotos` entry in a card-shaped frame. */
export function CardPhoto({ photo, style }) {
  const { files } = useServices();
  const [failedPath, setFailedPath] = useState(undefined);
  return (
    <View style={[styles.frame, style]}>
      {failedPath === photo.path ? (
        <Text variant="secondary" style={styles.message}>
          {"This photo can't be opened. Add it again."}
        </Text>
      ) : (
        <Image
          accessible
          aria-label={`${photo.label} of your card`}
          source={{ uri: files.getUri(photo.path) }}
          resizeMode="contain"
          style={styles.image}
          onError={() => setFailedPath(photo.path)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    aspectRatio: sizes.cardAspectRatio,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.black,
  },
  image: { width: '100%', height: '100%' },
  message: { padding: spacing.sm, textAlign: 'center' },
});
