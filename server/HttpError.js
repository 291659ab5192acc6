/** An expected failure that the error handler sends as `{ code, message }` with `statusCode`. */
export class HttpError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}
