import { formatDistance } from '../../common/rules/format.js';

/** Returns "Chicago, IL". */
export function formatLocality({ city, region }) {
  return [city, region].filter(Boolean).join(', ');
}

export function formatMuseumDistance(museum, distanceKm, units) {
  return formatDistance(distanceKm, units, { isApproximate: museum.locationPrecision === 'city' });
}
