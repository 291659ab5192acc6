import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';

import { handleError } from './errorHandler.js';
import { registerGeocodeRoutes } from './geocode/geocodeRoutes.js';
import { HttpError } from './HttpError.js';

const BODY_LIMIT_BYTES = 16 * 1024;

/** Returns the Fastify instance for `config`, the result of `parseConfig`, not yet listening. */
export function createServer(config) {
  const app = Fastify({ bodyLimit: BODY_LIMIT_BYTES, frameworkErrors: handleError });
  app.setErrorHandler(handleError);
  app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    errorResponseBuilder: (request, { after }) =>
      new HttpError(429, 'RATE_LIMITED', `Rate limit exceeded. Retry in ${after}.`),
  });
  app.get('/health', () => ({ status: 'ok' }));
  app.register(registerGeocodeRoutes);
  return app;
}
