import { MS_PER_DAY } from '../../common/rules/calendar.js';
import { NOW } from './fixtures.js';

const MUSEUM_FIELDS = { museumId: 'lakeside-gallery', museumName: 'Lakeside Gallery' };

export function createVisit({ localDate = '2027-01-02', ...overrides } = {}) {
  return {
    id: `visit-${overrides.museumId ?? MUSEUM_FIELDS.museumId}-${localDate}`,
    ...MUSEUM_FIELDS,
    checkedInAt: `${localDate}T18:00:00.000Z`,
    localDate,
    ...overrides,
  };
}

export function createListEntry({ list = 'want', ...overrides } = {}) {
  return {
    id: `${list}-${overrides.museumId ?? MUSEUM_FIELDS.museumId}`,
    ...MUSEUM_FIELDS,
    list,
    addedAt: '2026-12-01T18:00:00.000Z',
    ...overrides,
  };
}

/** Returns a state of the `visits` store, with a Visited entry for each museum in `visits`. */
export function createVisitLog({ visits = [], wantEntries = [] } = {}) {
  const namesByMuseumId = new Map(visits.map((visit) => [visit.museumId, visit.museumName]));
  const visitedEntries = [...namesByMuseumId].map(([museumId, museumName]) =>
    createListEntry({ list: 'visited', museumId, museumName }),
  );
  return { listEntries: [...wantEntries, ...visitedEntries], visits };
}

/** Returns one rated visit a day up to yesterday, oldest first, cycling through `museums`. */
export function createDailyVisits(visitCount, museums) {
  return Array.from({ length: visitCount }, (_, index) => {
    const { id, name } = museums[index % museums.length];
    const instant = new Date(NOW.getTime() - (visitCount - index) * MS_PER_DAY);
    return createVisit({
      museumId: id,
      museumName: name,
      localDate: instant.toISOString().slice(0, 10),
      rating: 4,
      note: `Visit ${index}: allow two hours, and start on the top floor.`,
    });
  });
}
