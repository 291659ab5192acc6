import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { InputError } from './errors.js';
import { parseCsvRecords } from './parseCsvRecords.js';
import { parseJsonRecords } from './parseJsonRecords.js';

const CATALOG_DIRECTORY = path.join(import.meta.dirname, '../catalog');

export function listCatalogPaths() {
  return readdirSync(CATALOG_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.csv') && !fileName.startsWith('.'))
    .sort()
    .map((fileName) => path.relative('.', path.join(CATALOG_DIRECTORY, fileName)));
}

function readText(filePath) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  } catch (error) {
    const isEncodingError = error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
    const reason = isEncodingError ? 'not UTF-8 text. Save it as "CSV UTF-8".' : error.message;
    throw new InputError([`${filePath}: ${reason}`]);
  }
}

function readSource(filePath, isCatalog) {
  const isJson = path.extname(filePath).toLowerCase() === '.json';
  const parseRecords = isJson ? parseJsonRecords : parseCsvRecords;
  const source = parseRecords(readText(filePath), { filePath, isCatalog });
  if (source.records.length === 0) throw new InputError([`${filePath}: the file has no museums.`]);
  return source;
}

/** Returns `catalog` (records), `rosters` (one record array per file) and `warnings`. */
export function readSources({ catalogPaths, rosterPaths }) {
  const rosterSources = rosterPaths.map((filePath) => readSource(filePath, false));
  const catalogSources = catalogPaths.map((filePath) => readSource(filePath, true));
  return {
    catalog: catalogSources.flatMap(({ records }) => records),
    rosters: rosterSources.map(({ records }) => records),
    warnings: [...catalogSources, ...rosterSources].flatMap(({ warnings }) => warnings),
  };
}
