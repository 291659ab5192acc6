import { negotiate } from '@fastify/accept-negotiator';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { z } from 'zod';

import { datasetSchema } from '../../museums/rules/datasetSchema.js';

const MAX_PRINTED_ISSUE_COUNT = 10;

function formatReadError(error) {
  if (!(error instanceof z.ZodError)) return error.message;
  return z.prettifyError({ issues: error.issues.slice(0, MAX_PRINTED_ISSUE_COUNT) });
}

async function readDatasetBody(datasetPath) {
  try {
    const dataset = JSON.parse(new TextDecoder().decode(await readFile(datasetPath)));
    datasetSchema.parse(dataset);
    return Buffer.from(JSON.stringify(dataset));
  } catch (error) {
    const reason = formatReadError(error);
    throw new Error(`Invalid DATASET_PATH ${datasetPath}:\n${reason}`, { cause: error });
  }
}

export async function registerMuseumRoutes(app, { datasetPath, rateLimit }) {
  const body = await readDatasetBody(datasetPath);
  const gzipBody = gzipSync(body);
  const entityTag = `"${hash('sha256', body, 'base64url')}"`;

  app.get('/museums', { config: { rateLimit } }, ({ headers }, reply) => {
    // The ETag is weak because both encodings share it.
    reply.headers({ etag: `W/${entityTag}`, 'cache-control': 'no-cache', vary: 'Accept-Encoding' });
    if (headers['if-none-match']?.includes(entityTag)) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    if (!negotiate(headers['accept-encoding'], ['gzip'])) return reply.send(body);
    return reply.header('content-encoding', 'gzip').send(gzipBody);
  });
}
