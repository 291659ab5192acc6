import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../common/components/Banner.js';
import { Button } from '../../common/components/Button.js';
import { Icon } from '../../common/components/Icon.js';
import { IconButton } from '../../common/components/IconButton.js';
import { Panel } from '../../common/components/Panel.js';
import { Text } from '../../common/components/Text.js';
import { useServices } from '../../common/hooks/useServices.js';
import { colors, radii, spacing, tones } from '../../common/theme.js';
import { useCardPhotoEditor } from '../hooks/useCardPhotoEditor.js';
import { listCardPhotos } from '../services/cardPhotos.js';
import { CardPhoto } from './CardPhoto.js';

const PLACEHOLDERS = {
  front: { icon: 'card-outline', message: 'Show your name and membership level' },
  back: { icon: 'barcode-outline', message: 'Show the program logos or stickers' },
};

/** `cardSide` is an entry of `CARD_SIDES`. */
export function CardPhotoEditor({ membership, cardSide: { side, label, field } }) {
  const { openSystemSettings } = useServices();
  const { addPhoto, removePhoto, isAdding, isCameraDenied } = useCardPhotoEditor(membership, field);
  const photo = listCardPhotos(membership).find((candidate) => candidate.side === side);
  return (
    <Panel
      title={label}
      accessory={isAdding && <ActivityIndicator aria-label="Adding photo" color={colors.link} />}
      style={styles.panel}
    >
      {photo ? (
        <View>
          <CardPhoto photo={photo} />
          <IconButton
            icon="trash-outline"
            label={`Remove photo of the ${side}`}
            variant="floating"
            color={tones.negative.foreground}
            disabled={isAdding}
            style={styles.removeButton}
            onPress={removePhoto}
          />
        </View>
      ) : (
        <View style={styles.placeholder}>
          <Icon name={PLACEHOLDERS[side].icon} size={34} color={colors.secondary} />
          <Text variant="secondary" style={styles.placeholderText}>
            {PLACEHOLDERS[side].message}
          </Text>
        </View>
      )}
      {isCameraDenied && (
        <Banner
          icon="camera-outline"
          title="Rotunda can't use the camera"
          message="Allow the camera in your phone's settings, or choose a photo from your library."
          action={{ label: 'Open settings', onPress: openSystemSettings }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Camera"
          aria-label={`Camera, ${side} of card`}
          icon="camera-outline"
          variant={photo ? 'secondary' : 'primary'}
          disabled={isAdding}
          style={styles.button}
          onPress={() => addPhoto('camera')}
        />
        <Button
          label="Library"
          aria-label={`Library, ${side} of card`}
          icon="images-outline"
          variant="secondary"
          disabled={isAdding}
          style={styles.button}
          onPress={() => addPhoto('library')}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  placeholder: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  placeholderText: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
