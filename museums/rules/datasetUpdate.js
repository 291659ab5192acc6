import { z } from 'zod';
import { DATASET_SCHEMA_VERSION, datasetSchema } from './datasetSchema.js';

export const MAX_DATASET_MB = 30;
export const MAX_DATASET_BYTES = MAX_DATASET_MB * 1_000_000;

// About one frame of validation on Hermes.
const VALIDATION_BATCH_SIZE = 100;

const versionSchema = z.object({ schemaVersion: z.int() });
const envelopeSchema = datasetSchema.extend({ museums: z.custom(Array.isArray) });

/** Returns a positive number if `dataset` is newer than `otherDataset`, and 0 if neither is. */
export function compareDataVersions(dataset, otherDataset) {
  return Date.parse(dataset.dataVersion) - Date.parse(otherDataset.dataVersion);
}

/** Returns the status that the envelope alone decides, or undefined. Throws if it is malformed. */
function getEnvelopeStatus(download, currentDataset) {
  const { schemaVersion } = versionSchema.parse(download);
  if (schemaVersion > DATASET_SCHEMA_VERSION) return 'unknownSchema';
  if (envelopeSchema.parse(download).museums.length === 0) return 'empty';

  const versionOrder = compareDataVersions(download, currentDataset);
  if (versionOrder === 0) return 'same';
  return versionOrder < 0 ? 'older' : undefined;
}

async function validateInBatches(download, yieldControl) {
  const museums = [];
  for (let index = 0; index < download.museums.length; index += VALIDATION_BATCH_SIZE) {
    if (index > 0) await yieldControl();
    const batch = download.museums.slice(index, index + VALIDATION_BATCH_SIZE);
    museums.push(...datasetSchema.parse({ ...download, museums: batch }).museums);
  }
  // `datasetSchema` finds a duplicate id only within one batch.
  const idCount = new Set(museums.map(({ id }) => id)).size;
  if (idCount < museums.length) {
    throw new Error(`Expected ${museums.length} distinct museum ids, received ${idCount}`);
  }
  return { schemaVersion: download.schemaVersion, dataVersion: download.dataVersion, museums };
}

/**
 * Resolves to `{ status: 'newer', dataset }`, or to a `status` of `same`, `older`, `empty`,
 * `corrupt` or `unknownSchema`. The async `yieldControl` is awaited between validation batches.
 */
export async function parseDatasetDownload(text, currentDataset, yieldControl) {
  if (text.trim() === '') return { status: 'empty' };
  try {
    const download = JSON.parse(text);
    const status = getEnvelopeStatus(download, currentDataset);
    if (status) return { status };
    return { status: 'newer', dataset: await validateInBatches(download, yieldControl) };
  } catch {
    return { status: 'corrupt' };
  }
}
