import { LogController } from 'fastify';

// Fastify's own request logs hold the URL, with its query, and the client address.
class RedactingLogController extends LogController {
  requestCompleted(error, request, reply) {
    const entry = {
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Number(reply.elapsedTime.toFixed(1)),
    };
    reply.log.info(entry, 'request completed');
  }

  headersAlreadySent(error, request, reply) {
    reply.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }
}

// An error's message and properties can quote the request, so only its type and frames are logged.
function serializeError({ name, message, stack = '' }) {
  const frames = stack.replace(message, '').split('\n').slice(1);
  return { type: name, frames: frames.map((frame) => frame.trim()) };
}

/** Returns the Fastify options that log at `level` to `stream`, which defaults to stdout. */
export function createLoggingOptions(level, stream) {
  return {
    logger: { level, stream, base: null, serializers: { err: serializeError } },
    logController: new RedactingLogController({ disableRequestLogging: true }),
  };
}
