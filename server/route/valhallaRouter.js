import axios from 'axios';
import { z } from 'zod';
import { getDistanceM } from '../../common/rules/geometry.js';
import { HttpError } from '../HttpError.js';
import {
  assertWithinDistanceLimit,
  createNoRoadConnectionError,
  createNoRoadNearbyError,
  createRouteTooLongError,
} from './routeErrors.js';

// Below the app's 10 s timeout, so that the app receives the error response.
const DEFAULT_TIMEOUT_MS = 8000;

// With `format: 'osrm'`, Valhalla sends these names in place of its codes 154, 170, 171 and 442.
const ERROR_FACTORY_BY_OSRM_CODE = new Map([
  ['DistanceExceeded', createRouteTooLongError],
  ['NoRoute', createNoRoadConnectionError],
  ['NoSegment', createNoRoadNearbyError],
]);

const routeSchema = z.object({
  geometry: z.object({ coordinates: z.array(z.tuple([z.number(), z.number()])).min(2) }),
  distance: z.number(),
  duration: z.number(),
});
const responseSchema = z.object({ routes: z.array(routeSchema).min(1) });

function createUnavailableError(statusCode, message) {
  return new HttpError(statusCode, 'ROUTING_UNAVAILABLE', message);
}

// An axios error holds the request's coordinates, so it is never rethrown or attached as a cause.
function convertRequestError(error, timeoutMs) {
  if (axios.isCancel(error)) {
    return createUnavailableError(504, `Valhalla did not respond within ${timeoutMs} ms.`);
  }
  if (!error.response) {
    return createUnavailableError(502, `The request to Valhalla failed with ${error.code}.`);
  }
  const createError = ERROR_FACTORY_BY_OSRM_CODE.get(error.response.data?.code);
  if (createError) return createError();
  return createUnavailableError(502, `Valhalla responded with status ${error.response.status}.`);
}

function parseRoute(responseBody) {
  const result = responseSchema.safeParse(responseBody);
  if (!result.success) throw createUnavailableError(502, 'The Valhalla response has no route.');
  const [{ geometry, distance, duration }] = result.data.routes;
  return {
    geometry: geometry.coordinates,
    distanceM: Math.round(distance),
    durationS: Math.round(duration),
  };
}

/** Returns an asynchronous `findRoute(start, end)` that queries the Valhalla at `valhallaUrl`. */
export function createValhallaRouter(valhallaUrl, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const client = axios.create({ baseURL: valhallaUrl });

  return async function findRoute(start, end) {
    assertWithinDistanceLimit(getDistanceM(start, end));
    const requestBody = {
      locations: [start, end],
      costing: 'auto',
      format: 'osrm',
      shape_format: 'geojson',
      directions_type: 'none',
    };
    const response = await client
      .post('/route', requestBody, { signal: AbortSignal.timeout(timeoutMs) })
      .catch((error) => {
        throw convertRequestError(error, timeoutMs);
      });
    return parseRoute(response.data);
  };
}
