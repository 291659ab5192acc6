import { MS_PER_MINUTE } from '../../common/rules/calendar.js';
import { getCoverage } from '../../memberships/rules/coverage.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';
import { findNearestMuseums } from '../../museums/rules/lookup.js';
import { formatMuseumDistance } from '../../museums/rules/museumText.js';
import { findLocationRefusal } from './locationReading.js';
import { createMuseumEntity } from './museumEntities.js';

const MAX_LIMIT = 25;
const MAX_SPOKEN_COUNT = 3;
const MAX_POSITION_AGE_MS = 5 * MS_PER_MINUTE;

function getSpokenCoverage({ status }) {
  // Read aloud, the badge "Covered · confirm" would sound like a confirmation.
  return status === 'conditional' ? 'May be covered' : COVERAGE_BADGES[status].label;
}

export function runGetNearbyMuseums({ limit, location }, context) {
  const { museums, memberships, residence, units, now } = context;
  if (!Number.isInteger(limit) || limit < 1 || limit > MAX_LIMIT) {
    return { reply: `Ask for 1 to ${MAX_LIMIT} museums.` };
  }
  const refusal = findLocationRefusal(location, now, MAX_POSITION_AGE_MS);
  if (refusal) return { reply: refusal };

  const results = findNearestMuseums(museums, location.position, { limit });
  const entities = results.map(({ museum, distanceKm }) => ({
    ...createMuseumEntity(museum, now),
    distance: formatMuseumDistance(museum, distanceKm, units),
  }));
  const sentences = results.slice(0, MAX_SPOKEN_COUNT).map(({ museum }, index) => {
    const { name, distance, openStatus } = entities[index];
    const coverage = getCoverage({ museum, memberships, residence, now });
    return `${name} is ${distance} away. ${getSpokenCoverage(coverage)}. ${openStatus}.`;
  });
  const unspokenCount = results.length - sentences.length;
  if (unspokenCount > 0) sentences.push(`And ${unspokenCount} more.`);
  return { reply: sentences.join('\n'), value: entities };
}
