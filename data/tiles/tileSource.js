import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import polyline from '@mapbox/polyline';

const SOURCE_URL = new URL('./source.json.gz', import.meta.url);
const COORDINATE_DECIMAL_COUNT = 4;

function convertPaths({ shapes, towns }, convertPath) {
  return {
    shapes: shapes.map((shape) => ({
      ...shape,
      paths: shape.paths.map((path) => convertPath(path, COORDINATE_DECIMAL_COUNT)),
    })),
    towns,
  };
}

/**
 * Stores the renderer's input: `shapes` of `{ layer, minZoom, paths }`, where a path is a line or
 * polygon ring of `[lon, lat]`, and `towns` of `{ name, lat, lon, population }`, largest first.
 */
export async function writeTileSource(source) {
  const json = JSON.stringify(convertPaths(source, polyline.encode));
  await writeFile(SOURCE_URL, gzipSync(json, { level: 9 }));
}

export async function readTileSource() {
  const json = gunzipSync(await readFile(SOURCE_URL)).toString();
  return convertPaths(JSON.parse(json), polyline.decode);
}
