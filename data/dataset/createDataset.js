import { DATASET_SCHEMA_VERSION, datasetSchema } from '../../museums/rules/datasetSchema.js';
import { getDataVersion } from './datasetFile.js';
import { mergeRecords } from './mergeRecords.js';
import { readSources } from './readSources.js';

/** Reads and merges the input files. `knownDatasets` are those that the result must supersede. */
export function createDataset({ catalogPaths, rosterPaths, knownDatasets, now }) {
  const sources = readSources({ catalogPaths, rosterPaths });
  const { museums, warnings, ...reportFields } = mergeRecords(sources);
  const dataset = datasetSchema.parse({
    schemaVersion: DATASET_SCHEMA_VERSION,
    dataVersion: getDataVersion({ museums, knownDatasets, now }),
    museums,
  });
  return { dataset, warnings: [...sources.warnings, ...warnings], ...reportFields };
}
