/** Implements the `files` service over the Map `contentsByPath`, awaiting `onChange` after edits. */
export function createFakeFiles(contentsByPath = new Map(), onChange = async () => {}) {
  const findPaths = (directory) =>
    [...contentsByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  const readFile = async (path) => contentsByPath.get(path) ?? null;

  async function writeFile(path, content) {
    contentsByPath.set(path, content);
    await onChange();
  }

  async function deletePaths(paths) {
    paths.forEach((path) => contentsByPath.delete(path));
    await onChange();
  }

  return {
    getUri: (path) => `data:image/jpeg;base64,${contentsByPath.get(path)}`,
    readText: readFile,
    readBase64: readFile,
    writeText: writeFile,
    writeBase64: writeFile,
    listFileNames: async (directory) =>
      findPaths(directory).map((path) => path.slice(directory.length + 1)),
    deleteFile: (path) => deletePaths([path]),
    deleteDirectory: (directory) => deletePaths(findPaths(directory)),
  };
}
