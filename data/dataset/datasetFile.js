import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { datasetSchema } from '../../museums/rules/datasetSchema.js';

export const BUNDLED_DATASET_PATH = path.join(import.meta.dirname, '../museums.json');

const VERSION_STEP_MS = 1000;

/** Returns undefined for a missing or invalid file, such as one with merge conflict markers. */
export function readDataset(filePath) {
  if (!existsSync(filePath)) return undefined;
  try {
    return datasetSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8'))).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/**
 * Keeps the version of the newest of `knownDatasets` if it has the same museums. Otherwise returns
 * a later one, even if the clock is behind: the app accepts only a newer download.
 */
export function getDataVersion({ museums, knownDatasets, now }) {
  const getTime = ({ dataVersion }) => Date.parse(dataVersion);
  const [newestDataset] = knownDatasets.toSorted(
    (first, second) => getTime(second) - getTime(first),
  );
  if (!newestDataset) return now.toISOString();
  if (JSON.stringify(newestDataset.museums) === JSON.stringify(museums))
    return newestDataset.dataVersion;
  return new Date(Math.max(now.getTime(), getTime(newestDataset) + VERSION_STEP_MS)).toISOString();
}

/** Puts one museum on each line, so that a diff shows which museums changed. */
export function serializeDataset({ schemaVersion, dataVersion, museums }) {
  return [
    `{"schemaVersion":${schemaVersion},"dataVersion":"${dataVersion}","museums":[`,
    museums.map((museum) => JSON.stringify(museum)).join(',\n'),
    ']}\n',
  ].join('\n');
}

/** Replaces `filePath` atomically, so that a running backend never reads a partial file. */
export function writeDataset(filePath, dataset) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  try {
    writeFileSync(temporaryPath, serializeDataset(dataset), { flush: true });
    renameSync(temporaryPath, filePath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
