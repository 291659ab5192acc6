import { writeFile } from 'node:fs/promises';
import { zipSync } from 'fflate';
import { parseNaturalEarthArgument } from './naturalEarth.js';
import { getTilePath, listArchiveTiles } from './tiles/archiveTiles.js';
import { encodeArchiveTile } from './tiles/encodeArchiveTile.js';
import { extractTileSource } from './tiles/extractTileSource.js';
import { createTileRenderer } from './tiles/tileRenderer.js';
import { readTileSource, writeTileSource } from './tiles/tileSource.js';

const ARCHIVE_URL = new URL('../assets/offlineTiles.zip', import.meta.url);
const MAX_ARCHIVE_BYTES = 8_000_000;
// Stored entries need no inflating on the phone, and a fixed time makes the archive reproducible.
const ZIP_OPTIONS = { level: 0, mtime: new Date(2000, 0, 1) };

async function buildArchive(source) {
  const renderTile = createTileRenderer(source);
  const entries = {};
  for (const tile of listArchiveTiles(source.towns)) {
    entries[getTilePath(tile)] = await encodeArchiveTile(renderTile(tile));
  }
  return { archive: zipSync(entries, ZIP_OPTIONS), tileCount: Object.keys(entries).length };
}

const naturalEarthDirectory = parseNaturalEarthArgument('data:tiles');

await writeTileSource(await extractTileSource(naturalEarthDirectory));
const { archive, tileCount } = await buildArchive(await readTileSource());
if (archive.length > MAX_ARCHIVE_BYTES) {
  throw new Error(`Archive size is ${archive.length} bytes; the limit is ${MAX_ARCHIVE_BYTES}.`);
}
await writeFile(ARCHIVE_URL, archive);
console.log(`Wrote ${tileCount} tiles (${archive.length} bytes) to assets/offlineTiles.zip.`);
