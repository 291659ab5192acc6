import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** The first line is the SHA-256 of the JSON after it, which replaces validation at launch. */
export const DATASET_FILE_PATH = 'downloaded-dataset.txt';

function computeChecksum(json) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, json);
}

export async function writeDatasetFile(files, dataset) {
  const json = JSON.stringify(dataset);
  await files.writeText(DATASET_FILE_PATH, `${await computeChecksum(json)}\n${json}`);
}

/** Resolves to the stored dataset, or to null if there is none. Rejects if the file is corrupt. */
export async function readDatasetFile(files) {
  const text = await files.readText(DATASET_FILE_PATH);
  if (text === null) return null;

  const [storedChecksum, json = ''] = text.split('\n');
  const checksum = await computeChecksum(json);
  if (checksum !== storedChecksum) {
    throw new Error(`Checksum ${checksum} does not match the first line of ${DATASET_FILE_PATH}`);
  }
  return JSON.parse(json);
}
