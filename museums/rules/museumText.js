import { formatDistance } from '../../common/rules/format.js';
import { hasCityPrecision } from '../../common/rules/geometry.js';

/** Returns "Chicago, IL". */
export function formatLocality({ city, region }) {
  return [city, region].filter(Boolean).join(', ');
}

export function formatAddress(museum) {
  return [museum.address, formatLocality(museum)].filter(Boolean).join(', ');
}

/** Returns the name of a result of `useOrigin`, or undefined for the current position or none. */
export function getOriginName(origin) {
  return origin?.isStale ? 'your last location' : origin?.label;
}

export function formatMuseumDistance(museum, distanceKm, units) {
  return formatDistance(distanceKm, units, { isApproximate: hasCityPrecision(museum) });
}
