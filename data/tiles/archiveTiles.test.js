import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { getTilePath, listArchiveTiles } from './archiveTiles.js';
import { readTileSource } from './tileSource.js';

const archive = await readFile(new URL('../../assets/offlineTiles.zip', import.meta.url));
const entries = unzipSync(archive);

test('the committed archive is at most 8 MB', () => {
  assert.ok(archive.length <= 8_000_000, `Archive size is ${archive.length} bytes.`);
});

test('the committed archive has exactly the listed tiles', async () => {
  const { towns } = await readTileSource();

  assert.deepEqual(Object.keys(entries), listArchiveTiles(towns).map(getTilePath));
});

for (const [townName, tilePath] of Object.entries({
  Chicago: '8/65/95',
  Anchorage: '8/21/72',
  Honolulu: '8/15/112',
  Halifax: '8/82/92',
  'Mexico City': '8/57/113',
  'San Juan': '8/80/114',
})) {
  test(`the committed archive has a 512-pixel tile of ${townName} at zoom 8`, async () => {
    const { format, width } = await sharp(entries[tilePath]).metadata();

    assert.deepEqual({ format, width }, { format: 'png', width: 512 });
  });
}
