import { readFile, writeFile } from 'node:fs/promises';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

export const ROAD_GRAPH_URL = new URL('./roadGraph.json.br', import.meta.url);

function mapColumns(columns, transformColumn) {
  return Object.fromEntries(
    Object.entries(columns).map(([name, values]) => [name, transformColumn(values)]),
  );
}

// Consecutive values are close to each other, so their differences compress much better.
function encodeDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function decodeDeltas(deltas) {
  const values = new Int32Array(deltas);
  for (let index = 1; index < values.length; index += 1) values[index] += values[index - 1];
  return values;
}

export async function writeGraphFile(filePath, columns) {
  const json = JSON.stringify(mapColumns(columns, encodeDeltas));
  await writeFile(filePath, brotliCompressSync(json));
}

export async function readGraphFile(filePath) {
  const json = brotliDecompressSync(await readFile(filePath)).toString();
  return mapColumns(JSON.parse(json), decodeDeltas);
}
