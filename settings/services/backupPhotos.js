import { getCardPhotoPath, writeCardPhoto } from '../../memberships/services/cardPhotos.js';
import { backupPhotoSchema } from '../rules/backupFile.js';

async function readPhoto(files, fileName) {
  const jpegBase64 = await files.readBase64(getCardPhotoPath(fileName));
  return backupPhotoSchema.parse({ fileName, jpegBase64 });
}

/** Resolves to `{ fileName, jpegBase64 }` for each of `fileNames` that is a readable JPEG. */
export async function readPhotos(files, fileNames) {
  const results = await Promise.allSettled(fileNames.map((fileName) => readPhoto(files, fileName)));
  return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
}

/** Never rejects: a file that remains is unreferenced, and Delete all removes its directory. */
export function deleteUnusedPhotos(files, fileNames) {
  return Promise.allSettled(
    fileNames.map((fileName) => files.deleteFile(getCardPhotoPath(fileName))),
  );
}

/**
 * Writes all of `photos` or none, under new names so that no existing photo is overwritten.
 * Resolves to a Map from each name in the backup to the new name.
 */
export async function writePhotos(files, photos) {
  const fileNames = new Map();
  try {
    for (const { fileName, jpegBase64 } of photos) {
      fileNames.set(fileName, await writeCardPhoto(files, jpegBase64));
    }
    return fileNames;
  } catch (error) {
    await deleteUnusedPhotos(files, [...fileNames.values()]);
    throw error;
  }
}
