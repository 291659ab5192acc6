import { METERS_PER_KM } from '../../common/rules/geometry.js';
import { HttpError } from '../HttpError.js';

const MAX_ROUTE_DISTANCE_KM = 3000;

export function createRouteTooLongError() {
  const message = `The route from start to end exceeds ${MAX_ROUTE_DISTANCE_KM} km.`;
  return new HttpError(422, 'ROUTE_TOO_LONG', message);
}

export function createNoRoadConnectionError() {
  return new HttpError(422, 'NO_ROAD_CONNECTION', 'No road or ferry connects start to end.');
}

export function createNoRoadNearbyError(parameterName = 'start or end') {
  return new HttpError(422, 'NO_ROAD_NEARBY', `No road is near ${parameterName}.`);
}

export function assertWithinDistanceLimit(distanceM) {
  if (distanceM > MAX_ROUTE_DISTANCE_KM * METERS_PER_KM) throw createRouteTooLongError();
}
