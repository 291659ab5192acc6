import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';
import { prepareOfflineTiles } from './offlineTiles.js';

const ROOT_DIRECTORY = new Directory(Paths.document, 'offline-tiles');

function bundleArchive({ hash, tileCount = 2 }) {
  const entries = Array.from({ length: tileCount }, (_, y) => [`8/65/${y}`, strToU8(`tile ${y}`)]);
  const archiveFile = new File(Paths.cache, `${hash}.zip`);
  archiveFile.write(zipSync(Object.fromEntries(entries), { level: 0 }));
  const asset = { hash, localUri: archiveFile.uri, downloadAsync: jest.fn(async () => {}) };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  return asset;
}

afterEach(() => {
  jest.restoreAllMocks();
  ROOT_DIRECTORY.delete();
});

test('writes each tile to {z}/{x}/{y} without an extension', async () => {
  bundleArchive({ hash: 'v1' });

  const directoryUri = await prepareOfflineTiles();

  expect(await new File(directoryUri, '8/65/1').text()).toBe('tile 1');
});

test('unpacks a version once for concurrent and later callers', async () => {
  const asset = bundleArchive({ hash: 'v1' });

  await Promise.all([prepareOfflineTiles(), prepareOfflineTiles()]);
  await prepareOfflineTiles();

  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

test('replaces the tiles of an older version', async () => {
  bundleArchive({ hash: 'v1' });
  await prepareOfflineTiles();
  bundleArchive({ hash: 'v2' });

  await prepareOfflineTiles();

  expect(ROOT_DIRECTORY.list().map(({ name }) => name)).toEqual(['v2']);
});

test('restarts after an interrupted attempt', async () => {
  bundleArchive({ hash: 'v1' });
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(prepareOfflineTiles()).rejects.toThrow('ENOSPC');

  const directoryUri = await prepareOfflineTiles();

  expect(await new File(directoryUri, '8/65/0').text()).toBe('tile 0');
});

test('yields to the event loop after every 12 tiles', async () => {
  bundleArchive({ hash: 'v1', tileCount: 60 });
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await prepareOfflineTiles();

  expect(setTimeoutSpy).toHaveBeenCalledTimes(5);
});
