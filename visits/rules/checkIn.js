import { getDistanceM, hasCityPrecision } from '../../common/rules/geometry.js';
import { findNearestMuseums } from '../../museums/rules/lookup.js';

export const CHECK_IN_RADIUS_M = 500;

// A museum's own coordinates are no more exact than this, so such a fix is treated as exact.
const NEGLIGIBLE_ERROR_M = 50;
// How far a `city`-precision museum can be from its coordinates.
const CITY_RADIUS_M = 10_000;

/** Returns `inside` or `outside`, or `uncertain` if the accuracy circle crosses the radius. */
function classifyProximity(position, museum) {
  const errorM = position.accuracyM > NEGLIGIBLE_ERROR_M ? position.accuracyM : 0;
  const distanceM = getDistanceM(position, museum);
  if (distanceM + errorM <= CHECK_IN_RADIUS_M) return 'inside';
  return distanceM - errorM > CHECK_IN_RADIUS_M ? 'outside' : 'uncertain';
}

function decideMuseumCheckIn(position, museum) {
  const proximity = museum ? classifyProximity(position, museum) : 'outside';
  if (proximity === 'inside') return { status: 'accepted', museum };
  return { status: proximity === 'uncertain' ? 'inaccuratePosition' : 'noneNearby' };
}

/**
 * Decides a check-in at `museum`, or at the nearest of `museums` if it is omitted, from `position`
 * (`{ lat, lon, accuracyM? }`). Returns `{ status, museum? }`, where `status` is `accepted`,
 * `noneNearby`, `inaccuratePosition` or, only with `museum`, `otherMuseum` or `approximateMuseum`.
 */
export function decideCheckIn({ museums, position, museum }) {
  const [nearest] = findNearestMuseums(museums, position, {
    limit: 1,
    predicate: (candidate) => !hasCityPrecision(candidate),
  });
  const nearestDecision = decideMuseumCheckIn(position, nearest?.museum);
  if (!museum) return nearestDecision;

  if (hasCityPrecision(museum) && getDistanceM(position, museum) <= CITY_RADIUS_M) {
    return { status: 'approximateMuseum', museum };
  }
  const decision = decideMuseumCheckIn(position, museum);
  if (decision.status !== 'noneNearby') return decision;
  if (nearestDecision.status !== 'accepted') return nearestDecision;
  return { status: 'otherMuseum', museum: nearestDecision.museum };
}

/** Returns the message for a result of `decideCheckIn`. */
export function describeCheckIn({ status, museum }) {
  switch (status) {
    case 'accepted':
      return `Checked in at ${museum.name}`;
    case 'otherMuseum':
      return `You're not at this museum, but ${museum.name} is nearby.`;
    case 'approximateMuseum':
      return "This museum's exact location isn't known, so check-in can't confirm you're there.";
    case 'inaccuratePosition':
      return "Your location isn't precise enough to check in. Turn on precise location, or try again outdoors.";
    default:
      return 'No participating museum nearby';
  }
}
