import { Directory, File, Paths } from 'expo-file-system';

/** Holds every file that the app keeps. It is excluded from the system's cloud backup. */
export const privateDirectory = new Directory(Paths.document, 'private');

/** Writes beside `path` and then moves, so a reader never sees a partial file. */
async function writeAtomically(path, content, encoding) {
  const temporaryFile = new File(privateDirectory, `${path}.tmp`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  temporaryFile.write(content, { encoding });
  temporaryFile.moveSync(new File(privateDirectory, path), { overwrite: true });
}

function findFile(path) {
  const file = new File(privateDirectory, path);
  return file.exists ? file : undefined;
}

function findDirectory(path) {
  const directory = new Directory(privateDirectory, path);
  return directory.exists ? directory : undefined;
}

/** Paths are relative to `privateDirectory`. A missing file reads as null and deletes quietly. */
export const files = {
  getUri: (path) => new File(privateDirectory, path).uri,
  readText: async (path) => findFile(path)?.text() ?? null,
  readBase64: async (path) => findFile(path)?.base64() ?? null,
  writeText: (path, text) => writeAtomically(path, text, 'utf8'),
  writeBase64: (path, base64) => writeAtomically(path, base64, 'base64'),
  listFileNames: async (path) => (findDirectory(path)?.list() ?? []).map(({ name }) => name),
  deleteFile: async (path) => findFile(path)?.delete(),
  deleteDirectory: async (path) => findDirectory(path)?.delete(),
};
