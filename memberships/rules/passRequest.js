import { findNearestMuseums } from '../../museums/rules/lookup.js';
import { MAX_PASS_MUSEUM_COUNT, passRequestSchema } from './cardSchema.js';
import { getCoverage, isCoveredStatus } from './coverage.js';

/** Returns `{ museum, distanceKm, status }` for the nearest museums that `membership` covers. */
export function findPassMuseums({ museums, membership, position, residence, now }) {
  if (!position) return [];
  const memberships = [membership];
  const getStatus = (museum) => getCoverage({ museum, memberships, residence, now }).status;
  return findNearestMuseums(museums, position, {
    limit: MAX_PASS_MUSEUM_COUNT,
    predicate: (museum) => isCoveredStatus(getStatus(museum)),
  }).map(({ museum, distanceKm }) => ({ museum, distanceKm, status: getStatus(museum) }));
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
