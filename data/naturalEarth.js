import { existsSync } from 'node:fs';
import path from 'node:path';
import { read as readShapefile } from 'shapefile';

const LAYER_DIRECTORIES = ['cultural', 'physical'];

/** Returns the directory given on the command line, or exits with the usage of `scriptName`. */
export function parseNaturalEarthArgument(scriptName) {
  const [directory = ''] = process.argv.slice(2);
  if (LAYER_DIRECTORIES.every((name) => existsSync(path.join(directory, name)))) return directory;
  console.error(`Usage: npm run ${scriptName} -- NATURAL_EARTH_DIRECTORY`);
  console.error(`NATURAL_EARTH_DIRECTORY must contain ${LAYER_DIRECTORIES.join('/ and ')}/.`);
  process.exit(1);
}

// Natural Earth pads dBASE text fields with NUL bytes, which the shapefile parser keeps.
function cleanPropertyValue(value) {
  if (typeof value !== 'string') return value;
  return value.replaceAll('\0', '').trim() || null;
}

function cleanProperties(properties) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [name, cleanPropertyValue(value)]),
  );
}

/**
 * Reads one layer as GeoJSON features. Records without geometry are omitted, and empty text
 * fields are null.
 * @param {string} naturalEarthDirectory Directory that contains `cultural/` and `physical/`.
 * @param {string} layerPath Path without an extension, such as `cultural/ne_10m_roads`.
 */
export async function readNaturalEarthFeatures(naturalEarthDirectory, layerPath) {
  const basePath = path.join(naturalEarthDirectory, layerPath);
  const { features } = await readShapefile(`${basePath}.shp`, `${basePath}.dbf`, {
    encoding: 'utf-8',
  });
  return features
    .filter((feature) => feature.geometry)
    .map((feature) => ({ ...feature, properties: cleanProperties(feature.properties) }));
}
