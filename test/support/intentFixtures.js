import { execFileSync } from 'node:child_process';
import vm from 'node:vm';
import { CHICAGO, NOW } from './fixtures.js';

export function buildIntentBundle() {
  return execFileSync(process.execPath, ['native/buildIntentBundle.js'], { encoding: 'utf8' });
}

/** Returns the `runIntent` of `script` in a context that has only the language's own globals. */
export function loadIntentBundle(script) {
  return vm.runInNewContext(`delete globalThis.console; ${script} IntentBundle.runIntent`);
}

/** Returns a location as LocationReader.swift encodes it. */
export function createLocationReading(positionOverrides = {}) {
  const position = { ...CHICAGO, accuracyM: 10, timestampMs: NOW.getTime(), ...positionOverrides };
  return { status: 'granted', position };
}

/** Returns a request as IntentRuntime.swift encodes it. */
export function createRequestJson(fields) {
  return JSON.stringify({ id: 'request-1', timestampMs: NOW.getTime(), ...fields });
}
