import { Directory, File, Paths } from 'expo-file-system';

/** Holds every file that the app keeps. It is excluded from the system's cloud backup. */
export const privateDirectory = new Directory(Paths.document, 'private');

/**
 * Writes a temporary file and then moves it, so a reader never sees a partial file. The move first
 * deletes an existing file at `path`, so only files that can be regenerated may be overwritten.
 */
async function writeFile(path, content, encoding) {
  const temporaryFile = new File(privateDirectory, `${path}.tmp`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  try {
    temporaryFile.write(content, { encoding });
    temporaryFile.moveSync(new File(privateDirectory, path), { overwrite: true });
  } catch (error) {
    temporaryFile.delete();
    throw error;
  }
}

function findFile(path) {
  const file = new File(privateDirectory, path);
  return file.exists ? file : undefined;
}

function findDirectory(path) {
  const directory = new Directory(privateDirectory, path);
  return directory.exists ? directory : undefined;
}

/** Paths are relative to `privateDirectory`. A missing file reads as null and deleting it is a no-op. */
export const files = {
  getUri: (path) => new File(privateDirectory, path).uri,
  readText: async (path) => findFile(path)?.text() ?? null,
  readBase64: async (path) => findFile(path)?.base64() ?? null,
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  listFileNames: async (path) => (findDirectory(path)?.list() ?? []).map(({ name }) => name),
  deleteFile: async (path) => findFile(path)?.delete(),
  deleteDirectory: async (path) => findDirectory(path)?.delete(),
};
