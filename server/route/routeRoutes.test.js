import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { getDistanceKm } from '../../common/rules/geometry.js';
import { handleError } from '../errorHandler.js';
import { registerRouteRoutes } from './routeRoutes.js';

const POINT_BY_NAME = {
  Anchorage: { lat: 61.218, lon: -149.9 },
  Boston: { lat: 42.358, lon: -71.06 },
  Buffalo: { lat: 42.886, lon: -78.878 },
  Campeche: { lat: 19.843, lon: -90.526 },
  Chicago: { lat: 41.878, lon: -87.63 },
  Denver: { lat: 39.739, lon: -104.985 },
  Fairbanks: { lat: 64.838, lon: -147.716 },
  Hilo: { lat: 19.73, lon: -155.09 },
  Honolulu: { lat: 21.307, lon: -157.858 },
  'Kettleman City': { lat: 35.99, lon: -119.96 },
  'Key West': { lat: 24.555, lon: -81.782 },
  'Los Angeles': { lat: 34.052, lon: -118.244 },
  Miami: { lat: 25.774, lon: -80.194 },
  'Mid-Atlantic': { lat: 35, lon: -50 },
  Montreal: { lat: 45.509, lon: -73.588 },
  Nantucket: { lat: 41.283, lon: -70.099 },
  'North Pole': { lat: 90, lon: 180 },
  Portland: { lat: 45.523, lon: -122.676 },
  'Salt Lake City': { lat: 40.761, lon: -111.891 },
  'San Francisco': { lat: 37.775, lon: -122.419 },
  Seattle: { lat: 47.606, lon: -122.332 },
  'St. Louis': { lat: 38.627, lon: -90.198 },
  Toronto: { lat: 43.653, lon: -79.384 },
  Villahermosa: { lat: 17.987, lon: -92.93 },
  Washington: { lat: 38.895, lon: -77.036 },
};

const app = Fastify({ pluginTimeout: 0 }).setErrorHandler(handleError);
app.register(registerRouteRoutes, {});
after(() => app.close());

function postRoute(payload) {
  return app.inject({ method: 'POST', url: '/route', payload });
}

function postNamedRoute(startName, endName) {
  return postRoute({ start: POINT_BY_NAME[startName], end: POINT_BY_NAME[endName] });
}

for (const [startName, endName, expectedKm] of [
  ['Chicago', 'St. Louis', 478],
  ['Boston', 'Washington', 708],
  ['Los Angeles', 'San Francisco', 615],
  ['Toronto', 'Montreal', 541],
  ['Seattle', 'Portland', 280],
  ['Denver', 'Salt Lake City', 837],
  ['Buffalo', 'Toronto', 159],
  ['Miami', 'Key West', 262],
  ['Boston', 'Nantucket', 160],
  ['Anchorage', 'Fairbanks', 578],
  ['Villahermosa', 'Campeche', 381],
]) {
  test(`${startName} to ${endName} is within 5% of ${expectedKm} km`, async () => {
    const { distanceM } = (await postNamedRoute(startName, endName)).json();

    assert.ok(Math.abs(distanceM / 1000 / expectedKm - 1) <= 0.05, `distanceM is ${distanceM}`);
  });
}

test('Los Angeles to San Francisco follows Interstate 5', async () => {
  const { geometry } = (await postNamedRoute('Los Angeles', 'San Francisco')).json();

  const waypoint = POINT_BY_NAME['Kettleman City'];
  assert.ok(geometry.some(([lon, lat]) => getDistanceKm({ lat, lon }, waypoint) < 3));
});

for (const [startName, endName, expectedCode] of [
  ['Boston', 'Seattle', 'ROUTE_TOO_LONG'],
  // The great-circle distance is below the limit, and the road distance is above it.
  ['Chicago', 'Los Angeles', 'ROUTE_TOO_LONG'],
  ['Honolulu', 'Hilo', 'NO_ROAD_CONNECTION'],
  ['Los Angeles', 'Honolulu', 'NO_ROAD_CONNECTION'],
  ['Boston', 'Mid-Atlantic', 'NO_ROAD_NEARBY'],
  ['North Pole', 'Boston', 'NO_ROAD_NEARBY'],
]) {
  test(`${startName} to ${endName} responds with 422 ${expectedCode}`, async () => {
    const response = await postNamedRoute(startName, endName);

    assert.deepEqual([response.statusCode, response.json().code], [422, expectedCode]);
  });
}

for (const [description, end] of [
  ['a missing endpoint', undefined],
  ['a latitude above 90', { lat: 91, lon: 0 }],
  ['a longitude below -180', { lat: 0, lon: -181 }],
  ['a string coordinate', { lat: '41', lon: -87 }],
  ['a null coordinate', { lat: null, lon: -87 }],
]) {
  test(`${description} responds with 400 INVALID_REQUEST`, async () => {
    const response = await postRoute({ start: POINT_BY_NAME.Boston, end });

    assert.deepEqual([response.statusCode, response.json().code], [400, 'INVALID_REQUEST']);
  });
}
