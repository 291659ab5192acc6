import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import archiveModule from '../../assets/offlineTiles.zip';
import { yieldToEventLoop } from '../../common/services/eventLoop.js';

const ROOT_DIRECTORY_NAME = 'offline-tiles';
const COMPLETION_FILE_NAME = 'complete';
// File writes are synchronous, so the thread is released between small batches.
const WRITE_BATCH_SIZE = 12;

let pendingInstallation = null;

async function unpackArchive(asset, directory) {
  await asset.downloadAsync();
  const tiles = Object.entries(unzipSync(await new File(asset.localUri).bytes()));
  for (const [index, [path, bytes]] of tiles.entries()) {
    if (index % WRITE_BATCH_SIZE === 0) await yieldToEventLoop();
    const file = new File(directory, path);
    file.create({ intermediates: true });
    file.write(bytes);
  }
}

async function installTiles() {
  const asset = Asset.fromModule(archiveModule);
  // The system may evict single files from the cache directory, which would leave gaps in the map.
  const rootDirectory = new Directory(Paths.document, ROOT_DIRECTORY_NAME);
  const directory = new Directory(rootDirectory, asset.hash);
  const completionFile = new File(directory, COMPLETION_FILE_NAME);

  if (!completionFile.exists) {
    // Any existing content is an older version or an interrupted attempt.
    if (rootDirectory.exists) rootDirectory.delete();
    await unpackArchive(asset, directory);
    completionFile.create();
  }
  return directory.uri;
}

/** Unpacks the bundled archive once per version, and resolves to the tile directory's URI. */
export function prepareOfflineTiles() {
  pendingInstallation ??= installTiles().finally(() => {
    pendingInstallation = null;
  });
  return pendingInstallation;
}
