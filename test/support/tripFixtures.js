import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../../common/rules/geometry.js';
import { createTripPlan } from '../../trips/rules/tripPlan.js';
import {
  CHICAGO,
  createHours,
  createMembership,
  createMuseum,
  moveNorth,
  NOW,
} from './fixtures.js';

/** Returns a `/route` response that leads due north from Chicago at 100 km/h. */
export function createRoute(distanceKm = 400) {
  const points = [CHICAGO, moveNorth(CHICAGO, distanceKm)];
  return {
    geometry: points.map(({ lat, lon }) => [lon, lat]),
    distanceM: distanceKm * 1000,
    durationS: distanceKm * 36,
  };
}

export function createSavedTrip({ distanceKm = 400, ...overrides } = {}) {
  return {
    id: 'trip-1',
    startLabel: 'Chicago, IL',
    start: CHICAGO,
    endLabel: 'Northport, MI',
    end: moveNorth(CHICAGO, distanceKm),
    corridorKm: 10,
    ...createRoute(distanceKm),
    createdAt: '2027-01-01T12:00:00.000Z',
    itineraryItems: [],
    ...overrides,
  };
}

/** Returns a museum, open daily from 10 AM to 5 PM, `offRouteKm` east of `createRoute`. */
export function createRouteMuseum(name, alongRouteKm, { offRouteKm = 0, ...overrides } = {}) {
  const { lat, lon } = moveNorth(CHICAGO, alongRouteKm);
  const lonOffset = offRouteKm / KM_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE);
  return createMuseum({
    id: name,
    name,
    lat,
    lon: lon + lonOffset,
    hours: createHours(),
    ...overrides,
  });
}

export function createStop(museumName, overrides = {}) {
  return { museumId: museumName, museumName, visitMinutes: 90, ...overrides };
}

/** Returns the plan at `NOW`, noon in Chicago, of `createSavedTrip(tripOverrides)`. */
export function createPlan({ museums, memberships = [createMembership()], ...tripOverrides }) {
  const trip = createSavedTrip(tripOverrides);
  return createTripPlan({
    trip,
    museums,
    coverageContext: { memberships, now: NOW },
    now: NOW,
  });
}
