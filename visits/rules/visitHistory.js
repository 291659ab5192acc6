import { findMuseumById } from '../../museums/rules/lookup.js';
import { sortVisits } from './visitQueries.js';

/** Returns the visits, newest first, with an `{ id, month: 'YYYY-MM' }` item before each month. */
export function groupVisitsByMonth(visits) {
  const items = [];
  let previousMonth;
  for (const visit of sortVisits(visits)) {
    const month = visit.localDate.slice(0, 'YYYY-MM'.length);
    if (month !== previousMonth) items.push({ id: `month:${month}`, month });
    items.push(visit);
    previousMonth = month;
  }
  return items;
}

/** Returns `{ museumCount, visitCount, regionCount, hasProvinces }`. */
export function getVisitTotals(visits, museums) {
  const museumIds = new Set(visits.map(({ museumId }) => museumId));
  const locatedMuseums = [...museumIds]
    .map((museumId) => findMuseumById(museums, museumId))
    .filter((museum) => museum?.region);
  return {
    museumCount: museumIds.size,
    visitCount: visits.length,
    regionCount: new Set(locatedMuseums.map(({ country, region }) => `${country}-${region}`)).size,
    hasProvinces: locatedMuseums.some(({ country }) => country === 'CA'),
  };
}
