import { getDeviceDate } from '../../common/rules/calendar.js';
import { getDistanceKm, hasCityPrecision, hasCoordinates } from '../../common/rules/geometry.js';

// A ZIP code or town center can be this far from the address that a desk would measure from.
const APPROXIMATE_POINT_MARGIN_KM = 10;
const STATUS_RANKS = { covered: 0, conditional: 1, excluded: 2, expired: 3, notCovered: 4 };
const NOT_COVERED = { status: 'notCovered' };
const UNKNOWN_COVERAGE = { status: 'unknown' };

/** A membership is valid through its expiry day in the device's time zone. */
export function isMembershipExpired(membership, now) {
  return membership.expiry < getDeviceDate(now);
}

/** True for the statuses that "Covered only" keeps. */
export function isCoveredStatus(status) {
  return status === 'covered' || status === 'conditional';
}

function getOriginPoint(origin, membership, residence) {
  if (origin === 'residence') {
    return { lat: residence?.lat, lon: residence?.lon, isApproximate: true };
  }
  return {
    lat: membership.homeLat,
    lon: membership.homeLon,
    isApproximate: !membership.homeMuseumId || membership.homeLocationPrecision === 'city',
  };
}

/** Returns how `exclusion` restricts a member at `point`, or undefined if it cannot apply. */
function findRestriction(museum, { radiusKm, isDiscretionary }, origin, point) {
  if (!hasCoordinates(point)) return { type: 'missingOrigin', origin, radiusKm };

  const distanceKm = getDistanceKm(point, museum);
  const isApproximate = point.isApproximate || hasCityPrecision(museum);
  const marginKm = isApproximate ? APPROXIMATE_POINT_MARGIN_KM : 0;
  if (distanceKm > radiusKm + marginKm) return undefined;

  const measurement = { origin, radiusKm, distanceKm, isApproximate };
  if (isDiscretionary) return { type: 'discretionary', ...measurement };
  if (distanceKm > radiusKm - marginKm) return { type: 'nearRadius', ...measurement };
  return { type: 'withinRadius', ...measurement };
}

function getRestrictions(museum, program, membership, residence) {
  const restrictions = [];
  for (const exclusion of museum.exclusions) {
    if (exclusion.program !== program) continue;
    for (const origin of exclusion.origins) {
      const point = getOriginPoint(origin, membership, residence);
      const restriction = findRestriction(museum, exclusion, origin, point);
      if (restriction) restrictions.push(restriction);
    }
  }
  if (museum.benefits.some((benefit) => benefit.program === program && benefit.isUnconfirmed)) {
    restrictions.push({ type: 'unconfirmed' });
  }
  return restrictions;
}

function getProgramCoverage({ museum, residence, now }, membership, program) {
  const membershipId = membership.id;
  if (isMembershipExpired(membership, now)) return { status: 'expired', program, membershipId };

  const restrictions = getRestrictions(museum, program, membership, residence);
  if (restrictions.length === 0) return { status: 'covered', program, membershipId };

  const exclusion = restrictions.find(({ type }) => type === 'withinRadius');
  if (exclusion) return { status: 'excluded', program, membershipId, restrictions: [exclusion] };
  return { status: 'conditional', program, membershipId, restrictions };
}

function getHomeCoverage(membership, now) {
  const status = isMembershipExpired(membership, now) ? 'expired' : 'covered';
  return { status, membershipId: membership.id, isHomeMuseum: true };
}

/** On equal status the home museum's own card wins, since it carries full member benefits. */
function selectBetterCoverage(current, candidate) {
  if (candidate.status === current.status) return candidate.isHomeMuseum ? candidate : current;
  return STATUS_RANKS[candidate.status] < STATUS_RANKS[current.status] ? candidate : current;
}

/**
 * Returns the best `{ status, program?, membershipId?, isHomeMuseum?, restrictions? }` over every
 * membership and shared program. `restrictions` explains `conditional` and `excluded`; each is
 * `{ type, origin?, radiusKm?, distanceKm?, isApproximate? }`.
 *
 * @param {{ museum: object, memberships: object[], residence?: object, now: Date }} query
 */
export function getCoverage(query) {
  const { museum, memberships, now } = query;
  if (memberships.length === 0) return UNKNOWN_COVERAGE;

  let bestCoverage = NOT_COVERED;
  for (const membership of memberships) {
    if (membership.homeMuseumId === museum.id) {
      bestCoverage = selectBetterCoverage(bestCoverage, getHomeCoverage(membership, now));
      continue;
    }
    if (bestCoverage.status === 'covered') continue;
    for (const program of museum.programs) {
      if (!membership.programs.includes(program)) continue;
      const coverage = getProgramCoverage(query, membership, program);
      bestCoverage = selectBetterCoverage(bestCoverage, coverage);
    }
  }
  return bestCoverage;
}
