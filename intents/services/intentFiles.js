import {
  DATA_VERSION_PATH,
  DATASET_PATH,
  MUTATION_DIRECTORY,
  SNAPSHOT_PATH,
} from '../rules/intentPaths.js';
import { MUTATION_FILE_EXTENSION } from '../rules/mutations.js';
import { mutationSchema } from '../rules/mutationSchema.js';

/** Writes whichever of `snapshotJson` and `dataset` differs from its file. */
export async function writeIntentFiles(files, { snapshotJson, dataset }) {
  const isDatasetCurrent = (await files.readText(DATA_VERSION_PATH)) === dataset.dataVersion;
  if (isDatasetCurrent && (await files.readText(SNAPSHOT_PATH)) === snapshotJson) return;

  // If a write below fails, voice actions ask for the app instead of using outdated memberships.
  await files.deleteFile(SNAPSHOT_PATH);
  if (!isDatasetCurrent) {
    await files.writeText(DATASET_PATH, JSON.stringify(dataset));
    await files.writeText(DATA_VERSION_PATH, dataset.dataVersion);
  }
  await files.writeText(SNAPSHOT_PATH, snapshotJson);
}

async function readMutationFile(files, path) {
  return { path, mutation: mutationSchema.parse(JSON.parse(await files.readText(path))) };
}

/** Resolves to `{ path, mutation }[]`, oldest first, omitting files that cannot be read. */
export async function readMutationFiles(files) {
  const fileNames = await files.listFileNames(MUTATION_DIRECTORY);
  const results = await Promise.allSettled(
    fileNames
      // An atomic write in progress is a temporary file with another extension.
      .filter((fileName) => fileName.endsWith(MUTATION_FILE_EXTENSION))
      .sort()
      .map((fileName) => readMutationFile(files, `${MUTATION_DIRECTORY}/${fileName}`)),
  );
  return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
}
