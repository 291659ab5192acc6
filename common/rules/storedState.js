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

/**
 * Throws if `state` fails `schema`. Array elements that `savedState` also holds are not validated
 * again, which keeps a write fast with thousands of records.
 */
export function validateChanges(state, savedState, schema) {
  const entries = Object.entries(state).map(([key, value]) => {
    if (!Array.isArray(value)) return [key, value];
    const savedElements = new Set(savedState[key]);
    return [key, value.filter((element) => !savedElements.has(element))];
  });
  schema.parse(Object.fromEntries(entries));
}

/**
 * Returns `storedState` with each value of `unsavedState` that differs from `initialState`.
 * An array is appended to the stored array; any other value replaces the stored value.
 */
export function mergeChanges(storedState, unsavedState, initialState) {
  const changedEntries = Object.entries(unsavedState)
    .filter(([key, value]) => value !== initialState[key])
    .map(([key, value]) => [
      key,
      Array.isArray(storedState[key]) ? [...storedState[key], ...value] : value,
    ]);
  return { ...storedState, ...Object.fromEntries(changedEntries) };
}
