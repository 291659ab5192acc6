// The backend for development and end-to-end tests.
import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import path from 'node:path';

import { parseConfig } from '../server/config.js';
import { createServer } from '../server/createServer.js';
import { createPassSigner } from '../server/pass/passSigner.js';
import { startServer } from '../server/startServer.js';
import { createDevelopmentCredentials } from './passCredentials.js';
import { registerTileRoutes } from './tiles/tileRoutes.js';

// Map tiles and parallel end-to-end tests all come from one address.
const DEVELOPMENT_DEFAULTS = { RATE_LIMIT_PER_MINUTE: '1000000', LOG_LEVEL: 'warn' };

function servePreview(app, previewDirectory) {
  app.register(fastifyStatic, { root: path.resolve(previewDirectory) });
  app.addHook('preHandler', async (request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (request.is404 && isPageRequest) return reply.sendFile('index.html');
  });
}

const config = parseConfig({ ...DEVELOPMENT_DEFAULTS, ...process.env });
const app = createServer(config, { passSigner: createPassSigner(createDevelopmentCredentials()) });
app.register(cors, { exposedHeaders: ['ETag', 'Retry-After'] });
app.register(registerTileRoutes);
if (process.env.PREVIEW_DIRECTORY) servePreview(app, process.env.PREVIEW_DIRECTORY);
await startServer(app, config);
