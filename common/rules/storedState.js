import { z } from 'zod';

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

export class NewerVersionError extends Error {}

export function serializeState(state, version) {
  return JSON.stringify({ version, state });
}

/**
 * Parses stored `text`, migrates it to `version` and validates it; throws if any step fails.
 * `migrations[n]` converts a version `n` state to version `n + 1`.
 */
export function parseState(text, { version, schema, migrations }) {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  if (envelope.version > version) {
    throw new NewerVersionError(`Stored version ${envelope.version} exceeds version ${version}`);
  }

  let { state } = envelope;
  for (let fromVersion = envelope.version; fromVersion < version; fromVersion += 1) {
    state = migrations[fromVersion](state);
  }
  // The parsed copy omits fields that the schema does not name, so the original is returned.
  schema.parse(state);
  return state;
}
