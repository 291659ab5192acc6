import { HttpError } from './HttpError.js';

const CODE_BY_STATUS = { 413: 'BODY_TOO_LARGE', 415: 'UNSUPPORTED_MEDIA_TYPE' };

function convertError(error) {
  if (error instanceof HttpError) return error;
  const { statusCode, code, message } = error;
  if (code === 'FST_ERR_HANDLER_TIMEOUT') return new HttpError(503, 'HANDLER_TIMEOUT', message);
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, CODE_BY_STATUS[statusCode] ?? 'INVALID_REQUEST', message);
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'Internal server error.');
}

/** Sends any error as `{ code, message }`. */
export function handleError(error, request, reply) {
  const { statusCode, code, message } = convertError(error);
  if (statusCode >= 500) request.log.error({ code, err: error }, 'request failed');
  reply.code(statusCode).send({ code, message });
}

export function handleNotFound() {
  throw new HttpError(404, 'NOT_FOUND', 'No endpoint matches this method and path.');
}
