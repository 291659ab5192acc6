import { hasCoordinates } from '../../common/rules/geometry.js';
import { findMuseumById } from '../../museums/rules/lookup.js';

/** Returns the membership fields that locate a home museum from the dataset. */
export function getListedHomeFields({ id, lat, lon, locationPrecision }) {
  return {
    homeMuseumId: id,
    homeTown: undefined,
    homeLat: lat,
    homeLon: lon,
    homeLocationPrecision: locationPrecision,
  };
}

/** Returns the membership fields that locate an unlisted home museum by the locality `town`. */
export function getUnlistedHomeFields(town) {
  return {
    homeMuseumId: undefined,
    homeTown: town.label,
    homeLat: town.lat,
    homeLon: town.lon,
    homeLocationPrecision: hasCoordinates(town) ? 'city' : undefined,
  };
}

/** Returns the text of a home town that has no coordinates yet, or undefined. */
export function getUnresolvedHomeTown({ homeTown, homeLat, homeLon }) {
  return hasCoordinates({ lat: homeLat, lon: homeLon }) ? undefined : homeTown;
}

/** Returns the text of a residence that has no coordinates yet, or undefined. */
export function getUnresolvedResidence(residence) {
  return hasCoordinates(residence) ? undefined : residence?.label;
}

/** Returns `membership` at its home museum's location in `museums`; the same object if unchanged. */
export function syncHomeLocation(membership, museums) {
  const museum = findMuseumById(museums, membership.homeMuseumId);
  if (!museum) return membership;

  const homeFields = getListedHomeFields(museum);
  const isCurrent = Object.entries(homeFields).every(([key, value]) => membership[key] === value);
  return isCurrent ? membership : { ...membership, ...homeFields };
}
