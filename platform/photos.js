import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Keeps a card's small print and barcode legible at a few hundred kilobytes.
const MAX_PHOTO_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

function deleteFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Resolves to `{ uri, base64 }`. Re-encoding also drops EXIF data, such as the GPS position. */
async function createDownscaledJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0, so they are read from the decoded image.
  let image;
  try {
    image = await context.renderAsync();
    const longSide = image.width >= image.height ? 'width' : 'height';
    if (image[longSide] > MAX_PHOTO_SIDE_PX) {
      const originalImage = image;
      image = await context.resize({ [longSide]: MAX_PHOTO_SIDE_PX }).renderAsync();
      originalImage.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  } finally {
    image?.release();
    context.release();
  }
}

/** Resolves to the picker's result, or to `{ isDenied: true }`. */
async function launchCamera() {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { isDenied: true };
  try {
    return await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  } catch (error) {
    // Android 9 and earlier also ask for the storage permission here.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { isDenied: true };
    throw error;
  }
}

/**
 * Opens the `camera` or the photo `library` and resolves to `{ status, jpegBase64? }`, where
 * `status` is `picked`, `canceled` or `denied`. `deleteCacheCopy` receives each temporary URI.
 */
export async function pickPhoto(source, deleteCacheCopy = deleteFile) {
  // The system's library picker needs no permission.
  const { isDenied, canceled, assets } =
    source === 'camera'
      ? await launchCamera()
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  if (isDenied) return { status: 'denied' };
  if (canceled) return { status: 'canceled' };

  const [{ uri }] = assets;
  try {
    const jpeg = await createDownscaledJpeg(uri);
    deleteCacheCopy(jpeg.uri);
    return { status: 'picked', jpegBase64: jpeg.base64 };
  } finally {
    deleteCacheCopy(uri);
  }
}
