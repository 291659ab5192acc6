import { HttpError } from './HttpError.js';

const CODE_BY_STATUS = { 413: 'BODY_TOO_LARGE', 415: 'UNSUPPORTED_MEDIA_TYPE' };

// An error's message can quote the request, so only its type and stack frames are logged.
function logUnexpectedError(log, error) {
  const frames = error.stack.replace(error.message, '').split('\n').slice(1);
  log.error({ errorType: error.name, frames: frames.map((frame) => frame.trim()) }, 'error');
}

/** Sends any error as `{ code, message }`. */
export function handleError(error, request, reply) {
  const { statusCode, message } = error;
  if (error instanceof HttpError) return reply.code(statusCode).send({ code: error.code, message });
  if (statusCode >= 400 && statusCode < 500) {
    const code = CODE_BY_STATUS[statusCode] ?? 'INVALID_REQUEST';
    return reply.code(statusCode).send({ code, message });
  }
  logUnexpectedError(request.log, error);
  return reply.code(500).send({ code: 'INTERNAL_ERROR', message: 'Internal server error.' });
}
