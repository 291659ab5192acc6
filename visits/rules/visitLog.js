// State transitions of a visit log, `{ listEntries, visits }`. Both arrays are unordered. A museum
// has at most one visit per `localDate` and one entry per list, so it can be on both lists.
import {
  findListEntry,
  findVisitById,
  findVisitOnDate,
  getMuseumDate,
  getMuseumVisits,
} from './visitQueries.js';

export const RATINGS = [1, 2, 3, 4, 5];
export const EMPTY_VISIT_LOG = { listEntries: [], visits: [] };

const PARAGRAPH_SEPARATOR = '\n\n';

function omitRecords(records, ...omittedRecords) {
  return records.filter((record) => !omittedRecords.includes(record));
}

/** Appends only the paragraphs that `note` lacks, which makes a repeated merge idempotent. */
function mergeNotes(note, otherNote) {
  if (!note || !otherNote) return note || otherNote;
  const paragraphs = new Set(note.split(PARAGRAPH_SEPARATOR).map((text) => text.trim()));
  const newParagraphs = otherNote
    .split(PARAGRAPH_SEPARATOR)
    .map((text) => text.trim())
    .filter((paragraph) => paragraph && !paragraphs.has(paragraph));
  return [note, ...newParagraphs].join(PARAGRAPH_SEPARATOR);
}

function mergeVisits(visit, duplicate) {
  const rating = visit.rating ?? duplicate.rating;
  const note = mergeNotes(visit.note, duplicate.note);
  return rating === visit.rating && note === visit.note ? visit : { ...visit, rating, note };
}

function createListEntry({ museum, id, now }, list) {
  return { id, museumId: museum.id, museumName: museum.name, list, addedAt: now.toISOString() };
}

function moveEntryToVisited(log, { museum, id, now }) {
  const wantEntry = findListEntry(log, museum.id, 'want');
  const listEntries = omitRecords(log.listEntries, wantEntry);
  if (findListEntry(log, museum.id, 'visited')) return listEntries;
  return [...listEntries, createListEntry({ museum, id: wantEntry?.id ?? id, now }, 'visited')];
}

/** Adds `museum` to Want to visit. `id` is a new UUID and `now` a `Date`, here and below. */
export function addWantEntry(log, { museum, id, now }) {
  if (findListEntry(log, museum.id, 'want')) return log;
  const entry = createListEntry({ museum, id, now }, 'want');
  return { ...log, listEntries: [...log.listEntries, entry] };
}

export function removeWantEntry(log, museumId) {
  const entry = findListEntry(log, museumId, 'want');
  return entry ? { ...log, listEntries: omitRecords(log.listEntries, entry) } : log;
}

/**
 * Records a visit and moves `museum` to Visited. `localDate` defaults to the museum's today, and
 * `rating` and `note` are optional. An existing visit on that date absorbs the new one.
 */
export function recordVisit(
  log,
  { museum, id, now, localDate = getMuseumDate(museum, now), rating, note },
) {
  const existingVisit = findVisitOnDate(log, museum.id, localDate);
  const baseVisit = existingVisit ?? {
    id,
    museumId: museum.id,
    museumName: museum.name,
    checkedInAt: now.toISOString(),
    localDate,
  };
  const visit = mergeVisits(rating ? { ...baseVisit, rating } : baseVisit, { note });
  return {
    listEntries: moveEntryToVisited(log, { museum, id, now }),
    visits: [...omitRecords(log.visits, existingVisit), visit],
  };
}

/** Applies `changes` (`localDate`, `rating`, `note`). The visit absorbs another on its new date. */
export function updateVisit(log, visitId, changes) {
  const storedVisit = findVisitById(log, visitId);
  if (!storedVisit) return log;

  const editedVisit = { ...storedVisit, ...changes };
  const otherVisits = omitRecords(log.visits, storedVisit);
  const { museumId, localDate } = editedVisit;
  const duplicate = findVisitOnDate({ visits: otherVisits }, museumId, localDate);
  if (!duplicate) return { ...log, visits: [...otherVisits, editedVisit] };

  const mergedVisit = mergeVisits(editedVisit, duplicate);
  return { ...log, visits: [...omitRecords(otherVisits, duplicate), mergedVisit] };
}

/** Rates the latest visit to `museum`, or records one. Throws unless `RATINGS` has `rating`. */
export function rateMuseum(log, { museum, rating, id, now }) {
  if (!RATINGS.includes(rating)) {
    throw new RangeError(`rating must be an integer from 1 to 5, received ${rating}`);
  }
  const [latestVisit] = getMuseumVisits(log, museum.id);
  return latestVisit
    ? updateVisit(log, latestVisit.id, { rating })
    : recordVisit(log, { museum, id, now, rating });
}

/** Deletes one visit, and the museum's Visited entry with its last visit. */
export function deleteVisit(log, visitId) {
  const visit = findVisitById(log, visitId);
  if (!visit) return log;

  const visits = omitRecords(log.visits, visit);
  if (visits.some(({ museumId }) => museumId === visit.museumId)) return { ...log, visits };
  const visitedEntry = findListEntry(log, visit.museumId, 'visited');
  return { listEntries: omitRecords(log.listEntries, visitedEntry), visits };
}

function subtractRecords(records, remainingRecords) {
  if (records === remainingRecords) return [];
  const remainingSet = new Set(remainingRecords);
  return records.filter((record) => !remainingSet.has(record));
}

/** Returns the records of `log` that `nextLog` lacks; `mergeVisitLogs` restores them. */
export function getRemovedRecords(log, nextLog) {
  return {
    listEntries: subtractRecords(log.listEntries, nextLog.listEntries),
    visits: subtractRecords(log.visits, nextLog.visits),
  };
}

function deduplicateListEntries(entries) {
  const visitedIds = new Set(entries.filter(({ list }) => list === 'visited').map(({ id }) => id));
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = `${entry.list}:${entry.museumId}`;
    // An entry keeps its id when it moves to Visited, so its older Want to visit copy is obsolete.
    const isObsolete = entry.list === 'want' && visitedIds.has(entry.id);
    if (!isObsolete && !entriesByKey.has(key)) entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}

function deduplicateVisits(visits) {
  const visitsById = new Map();
  const idsByDateKey = new Map();
  for (const visit of visits) {
    const dateKey = visit.localDate + visit.museumId;
    const matchingVisit = visitsById.get(visit.id) ?? visitsById.get(idsByDateKey.get(dateKey));
    if (matchingVisit) {
      visitsById.set(matchingVisit.id, mergeVisits(matchingVisit, visit));
    } else {
      visitsById.set(visit.id, visit);
      idsByDateKey.set(dateKey, visit.id);
    }
  }
  return [...visitsById.values()];
}

/**
 * Returns the union of two logs. Visits with the same id, or the same museum and date, become one
 * that keeps both notes and prefers the date and rating in `currentLog`. The merge is idempotent.
 */
export function mergeVisitLogs(currentLog, importedLog) {
  return {
    listEntries: deduplicateListEntries([...currentLog.listEntries, ...importedLog.listEntries]),
    visits: deduplicateVisits([...currentLog.visits, ...importedLog.visits]),
  };
}
