import { HttpError } from './HttpError.js';

/** Returns `input` parsed by the zod `schema`, or throws a 400 that names the invalid field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new HttpError(400, 'INVALID_REQUEST', `${path.join('.') || 'body'}: ${message}`);
}
