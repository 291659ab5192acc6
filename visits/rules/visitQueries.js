import { getZonedDateTime } from '../../common/rules/calendar.js';
import { compareText } from '../../common/rules/sorting.js';

// Ids break ties, so that the displayed order never depends on the stored order.
function compareVisits(first, second) {
  return (
    compareText(second.localDate, first.localDate) ||
    compareText(second.checkedInAt, first.checkedInAt) ||
    compareText(second.id, first.id)
  );
}

function compareListEntries(first, second) {
  return compareText(second.addedAt, first.addedAt) || compareText(second.id, first.id);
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
