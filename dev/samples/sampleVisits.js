import { subDays } from 'date-fns/subDays';
import { addWantEntry, EMPTY_VISIT_LOG, recordVisit } from '../../visits/rules/visitLog.js';

// Each entry is a museum id, its name, the age of the record in days, and a visit's rating and note.
const SAMPLE_VISITS = [
  ['walker-art-center-mn', 'Walker Art Center', 96, 4, 'The sculpture garden is worth an hour.'],
  ['american-swedish-institute-mn', 'American Swedish Institute', 95, 5],
  ['milwaukee-art-museum-wi', 'Milwaukee Art Museum', 82, 5],
  ['saint-louis-art-museum-mo', 'Saint Louis Art Museum', 62, 4],
  ['chazen-museum-wi', 'Chazen Museum of Art', 55, 3, 'Quiet on a weekday morning.'],
  ['milwaukee-art-museum-wi', 'Milwaukee Art Museum', 33, 5, 'Took my parents.'],
  ['smart-museum-il', 'Smart Museum of Art', 20, 4],
  ['illinois-state-museum-il', 'Illinois State Museum', 6],
  ['childrens-discovery-museum-il', "Children's Discovery Museum", 5, 5, 'Allow two hours.'],
];
const SAMPLE_WANT_ENTRIES = [
  ['chicago-botanic-garden-il', 'Chicago Botanic Garden', 40],
  ['nelson-atkins-museum-mo', 'The Nelson-Atkins Museum of Art', 28],
  ['air-zoo-mi', 'Air Zoo', 12],
  ['driehaus-museum-il', 'Driehaus Museum', 3],
];

/** Returns the state of the `visits` store for a fictional member. */
export function createSampleVisitState(now) {
  const createParameters = ([museumId, name, ageDays, rating, note]) => ({
    museum: { id: museumId, name, timeZone: 'America/Chicago' },
    id: `sample-${museumId}-${ageDays}`,
    now: subDays(now, ageDays),
    rating,
    note,
  });
  const log = SAMPLE_VISITS.map(createParameters).reduce(recordVisit, EMPTY_VISIT_LOG);
  return SAMPLE_WANT_ENTRIES.map(createParameters).reduce(addWantEntry, log);
}
