export const EARTH_RADIUS_KM = 6371.0088;
export const METERS_PER_KM = 1000;
export const KM_PER_MILE = 1.609344;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the haversine distance between two `{ lat, lon }` points. */
export function getDistanceKm(from, to) {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const longitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeTerm * latitudeTerm + longitudeScale * longitudeTerm * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getDistanceM(from, to) {
  return getDistanceKm(from, to) * METERS_PER_KM;
}

export function hasCoordinates(point) {
  return Number.isFinite(point?.lat) && Number.isFinite(point?.lon);
}

/** True for a museum whose coordinates are approximate, such as its town's center. */
export function hasCityPrecision({ locationPrecision }) {
  return locationPrecision === 'city';
}
