import { randomUUID } from 'expo-crypto';
import { CARD_SIDES } from '../rules/cardSides.js';

export const CARD_PHOTO_DIRECTORY = 'card-photos';

/** Returns the path of a photo for the `files` service. */
export function getCardPhotoPath(fileName) {
  return `${CARD_PHOTO_DIRECTORY}/${fileName}`;
}

/** Returns `{ side, label, field, path }` for each photo that `membership` has. */
export function listCardPhotos(membership) {
  return CARD_SIDES.filter(({ field }) => membership[field]).map((cardSide) => ({
    ...cardSide,
    path: getCardPhotoPath(membership[cardSide.field]),
  }));
}

/** Resolves to the file name. Each photo gets a new one, because `Image` caches by URI. */
export async function writeCardPhoto(files, jpegBase64) {
  const fileName = `${randomUUID()}.jpg`;
  await files.writeBase64(getCardPhotoPath(fileName), jpegBase64);
  return fileName;
}

export function deleteCardPhotos(files, membership) {
  return Promise.all(listCardPhotos(membership).map(({ path }) => files.deleteFile(path)));
}
