// Entry point of the bundle that App Intents run in JavaScriptCore, which has no host APIs.
import { runCheckCoverage } from './coverageIntent.js';
import { getMuseumEntities, searchMuseumEntities } from './museumEntities.js';
import { runGetNearbyMuseums } from './nearbyIntent.js';
import { parseSnapshot } from './snapshot.js';
import { runCheckIn, runMarkVisited, runRate } from './visitIntents.js';

export const HANDLERS_BY_ACTION = {
  checkIn: runCheckIn,
  markVisited: runMarkVisited,
  rate: runRate,
  getNearbyMuseums: runGetNearbyMuseums,
  checkCoverage: runCheckCoverage,
  searchMuseums: searchMuseumEntities,
  getMuseums: getMuseumEntities,
};

// Shortcuts searches on each keystroke, and the search index is cached per `museums` array.
let cachedDataset = {};

function parseMuseums(datasetJson) {
  if (cachedDataset.json !== datasetJson) {
    cachedDataset = { json: datasetJson, museums: JSON.parse(datasetJson)?.museums };
  }
  return cachedDataset.museums;
}

function handleRequest(request, snapshot, museums) {
  if (!snapshot || !museums) return { reply: 'Open Rotunda to finish setting up, then try again.' };
  const context = { ...snapshot, museums, now: new Date(request.timestampMs) };
  return HANDLERS_BY_ACTION[request.action](request, context);
}

/**
 * Answers `{ action, id, timestampMs, ...parameters }`, where `id` is a new UUID. The other two
 * arguments are the app's files, or the text "null" if missing. Returns the JSON of
 * `{ reply, value?, mutationFile? }`; a response without `value` is a refusal.
 */
export function runIntent(requestJson, snapshotJson, datasetJson) {
  const request = JSON.parse(requestJson);
  const response = handleRequest(request, parseSnapshot(snapshotJson), parseMuseums(datasetJson));
  return JSON.stringify({ reply: '', ...response });
}
