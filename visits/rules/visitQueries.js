import { getZonedDateTime } from '../../common/rules/calendar.js';

function compareDescending(first, second) {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}

// Ids break ties, so that the displayed order never depends on the stored order.
function compareVisits(first, second) {
  return (
    compareDescending(first.localDate, second.localDate) ||
    compareDescending(first.checkedInAt, second.checkedInAt) ||
    compareDescending(first.id, second.id)
  );
}

function compareListEntries(first, second) {
  return compareDescending(first.addedAt, second.addedAt) || compareDescending(first.id, second.id);
}

/** Returns the `YYYY-MM-DD` date at `museum` for the `Date` `now`. */
export function getMuseumDate(museum, now) {
  return getZonedDateTime(now, museum.timeZone).date;
}

/** Returns a copy of `visits`, newest first. */
export function sortVisits(visits) {
  return [...visits].sort(compareVisits);
}

/** Returns the visits to one museum, newest first. */
export function getMuseumVisits({ visits }, museumId) {
  return sortVisits(visits.filter((visit) => visit.museumId === museumId));
}

/** Returns the Want to visit entries, newest first. */
export function getWantEntries({ listEntries }) {
  return listEntries.filter(({ list }) => list === 'want').sort(compareListEntries);
}

export function findVisitById({ visits }, visitId) {
  return visits.find(({ id }) => id === visitId);
}

export function findVisitOnDate({ visits }, museumId, localDate) {
  return visits.find((visit) => visit.museumId === museumId && visit.localDate === localDate);
}

export function findListEntry({ listEntries }, museumId, list) {
  return listEntries.find((entry) => entry.museumId === museumId && entry.list === list);
}
