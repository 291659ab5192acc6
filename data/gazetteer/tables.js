import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const COMMENT_PREFIX = '#';

function readTable(fileName) {
  return readFileSync(path.join(import.meta.dirname, fileName), 'utf8')
    .trimEnd()
    .split('\n')
    .filter((line) => !line.startsWith(COMMENT_PREFIX))
    .map((line) => line.split('\t'));
}

function parsePoint(lat, lon) {
  return { lat: Number(lat), lon: Number(lon) };
}

/** Writes `rows` in sorted order, below a comment line that holds `credit`. */
export function writeTable(fileName, credit, rows) {
  const lines = [`${COMMENT_PREFIX} ${credit}`, ...rows.map((row) => row.join('\t')).sort()];
  writeFileSync(path.join(import.meta.dirname, fileName), `${lines.join('\n')}\n`);
}

export function readRegionTable() {
  return readTable('regions.tsv').map(([country, code, name, lat, lon]) => ({
    country,
    code,
    name,
    ...parsePoint(lat, lon),
  }));
}

export function readTownTable() {
  return readTable('towns.tsv').map(([regionCode, name, lat, lon, population]) => ({
    regionCode,
    name,
    population: Number(population),
    ...parsePoint(lat, lon),
  }));
}

/** `townName` is empty for a rural Canadian area. */
export function readPostalCodeTable() {
  return readTable('postalCodes.tsv').map(([code, regionCode, townName, lat, lon]) => ({
    code,
    regionCode,
    townName,
    ...parsePoint(lat, lon),
  }));
}
