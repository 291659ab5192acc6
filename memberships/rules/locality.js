import { isLocality } from '../../map/rules/placeSchema.js';

/** A locality is `{ label, lat?, lon? }`; it is unresolved until it has coordinates. */
export const EMPTY_LOCALITY = { label: '' };

/**
 * Returns the town or postal code that the geocoder marks as the only reading of its query, or
 * undefined. A guessed origin could report an excluded museum as covered.
 */
export function findUnambiguousPlace(places) {
  return places.find((place) => place.isUnambiguous && isLocality(place));
}

export function convertPlaceToLocality({ label, lat, lon }) {
  return { label, lat, lon };
}

/** Returns `locality` with its label trimmed, or undefined if the label is blank. */
export function normalizeLocality(locality) {
  const label = locality.label.trim();
  return label ? { ...locality, label } : undefined;
}
