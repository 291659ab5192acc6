import { sortMuseumsByDistance } from '../../museums/rules/lookup.js';
import { MAX_PASS_MUSEUM_COUNT, passRequestSchema } from './cardSchema.js';
import { getCoverage, isCoveredStatus } from './coverage.js';

/** Returns `{ museum, distanceKm, status }` for the nearest museums that `membership` covers. */
export function findPassMuseums({ museums, membership, position, residence, now }) {
  if (!position) return [];
  const passMuseums = [];
  for (const { museum, distanceKm } of sortMuseumsByDistance(museums, position)) {
    const { status } = getCoverage({ museum, memberships: [membership], residence, now });
    if (isCoveredStatus(status)) passMuseums.push({ museum, distanceKm, status });
    if (passMuseums.length === MAX_PASS_MUSEUM_COUNT) break;
  }
  return passMuseums;
}

/** Returns the body of `POST /pass`. The schema strips every field that the pass does not show. */
export function createPassRequest(membership, passMuseums) {
  return passRequestSchema.parse({
    card: membership,
    museums: passMuseums.map(({ museum, status }) => ({
      ...museum,
      needsConfirmation: status === 'conditional',
    })),
  });
}
