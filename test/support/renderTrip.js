import { CHICAGO, createMembership, moveNorth } from './fixtures.js';
import { backend, pressControl, renderApp } from './renderApp.js';
import { createRoute, createRouteMuseum, createSavedTrip } from './tripFixtures.js';

export const MUSEUMS = [
  createRouteMuseum('Pine Garden', 300, { programs: ['AHS'] }),
  createRouteMuseum('Harbor Museum', 100),
  createRouteMuseum('Hill Gallery', 200, { offRouteKm: 20 }),
];
const PLACES = [
  { label: 'Chicago, IL', ...CHICAGO },
  { label: 'Midway, WI', ...moveNorth(CHICAGO, 150) },
  { label: 'Northport, MI', ...moveNorth(CHICAGO, 400) },
];

export function replyWithRoute({ data }) {
  return [200, createRoute(JSON.parse(data).end.lat > 44 ? 400 : 150)];
}

export async function renderTripTab({ trips = [], ...options } = {}) {
  backend
    .onGet('/geocode')
    .reply(({ params }) => [200, PLACES.filter(({ label }) => label === params.q)]);
  backend.onPost('/route').reply(replyWithRoute);
  const states = { memberships: { memberships: [createMembership()] }, trips: { trips } };
  return renderApp({ museums: MUSEUMS, tab: 'Trip', states, ...options });
}

export async function renderOpenTrip(tripOverrides, options) {
  const services = await renderTripTab({ trips: [createSavedTrip(tripOverrides)], ...options });
  await pressControl(/^Chicago, IL to Northport, MI/);
  return services;
}
