import path from 'node:path';
import { parseArgs } from 'node:util';

import { createDataset } from './dataset/createDataset.js';
import { BUNDLED_DATASET_PATH, readDataset, writeDataset } from './dataset/datasetFile.js';
import { InputError } from './dataset/errors.js';
import { formatReport } from './dataset/formatReport.js';
import { listCatalogPaths } from './dataset/readSources.js';

const USAGE = 'Usage: npm run data:build -- [roster.csv ...] [--output dataset.json]';
const MAX_PRINTED_ERROR_COUNT = 50;

function parseArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        output: { type: 'string', default: path.relative('.', BUNDLED_DATASET_PATH) },
        help: { type: 'boolean' },
      },
    });
  } catch (error) {
    throw new InputError([`${error.message}\n${USAGE}`]);
  }
}

function checkOutputPath(outputPath, rosterPaths) {
  const isInputPath = rosterPaths.some((filePath) => path.relative(filePath, outputPath) === '');
  if (isInputPath || path.extname(outputPath).toLowerCase() === '.csv') {
    throw new InputError([`--output ${outputPath} names an input file. Use a new .json path.`]);
  }
}

function buildDataset(rosterPaths, outputPath) {
  checkOutputPath(outputPath, rosterPaths);
  const result = createDataset({
    catalogPaths: listCatalogPaths(),
    rosterPaths,
    knownDatasets: [outputPath, BUNDLED_DATASET_PATH].flatMap((item) => readDataset(item) ?? []),
    now: new Date(),
  });
  writeDataset(outputPath, result.dataset);
  return formatReport({ ...result, outputPath });
}

try {
  const { values, positionals } = parseArguments();
  console.log(values.help ? USAGE : buildDataset(positionals, values.output));
} catch (error) {
  if (!(error instanceof InputError) && !error.syscall) throw error;
  const errorMessages = error.errorMessages ?? [error.message];
  console.error(errorMessages.slice(0, MAX_PRINTED_ERROR_COUNT).join('\n'));
  console.error(`\nErrors: ${errorMessages.length}. No output was written.`);
  process.exitCode = 1;
}
