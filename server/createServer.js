import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';

import { handleError, handleNotFound } from './errorHandler.js';
import { registerGeocodeRoutes } from './geocode/geocodeRoutes.js';
import { HttpError } from './HttpError.js';
import { createLoggingOptions } from './logging.js';
import { registerMuseumRoutes } from './museums/museumRoutes.js';
import { registerPassRoutes } from './pass/passRoutes.js';
import { registerRouteRoutes } from './route/routeRoutes.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;
const HANDLER_TIMEOUT_MS = 15_000;
const IDLE_SOCKET_TIMEOUT_MS = 30_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const PLUGIN_TIMEOUT_MS = 60_000;
// Signing a pass is CPU-bound and the dataset is large, so each gets a fraction of the rate limit.
const EXPENSIVE_ROUTE_LIMIT_DIVISOR = 10;

/**
 * Returns the Fastify instance, not yet listening. `config` comes from `parseConfig`. Without
 * `passSigner`, the result of `createPassSigner`, POST /pass answers 503.
 */
export function createServer(config, { passSigner, logStream } = {}) {
  const app = Fastify({
    ...createLoggingOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    handlerTimeout: HANDLER_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    pluginTimeout: PLUGIN_TIMEOUT_MS,
    http: {
      headersTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.removeContentTypeParser('text/plain');
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (request, { after }) =>
      new HttpError(429, 'RATE_LIMITED', `Rate limit exceeded. Retry in ${after}.`),
  });

  const reducedLimit = {
    max: Math.ceil(config.rateLimitPerMinute / EXPENSIVE_ROUTE_LIMIT_DIVISOR),
  };
  app.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok' }));
  app.register(registerMuseumRoutes, { datasetPath: config.datasetPath, rateLimit: reducedLimit });
  app.register(registerPassRoutes, { passSigner, rateLimit: reducedLimit });
  app.register(registerGeocodeRoutes);
  app.register(registerRouteRoutes, { valhallaUrl: config.valhallaUrl });
  return app;
}
