import { normalizeText } from '../../common/rules/text.js';
import { isLocality } from '../../map/rules/placeSchema.js';

/** A locality is `{ label, lat?, lon? }`; it is unresolved until it has coordinates. */
export const EMPTY_LOCALITY = { label: '' };

// The geocoder corrects up to two characters, so it can answer "Philadelphia OH" with the one in PA.
const MAX_CORRECTED_LENGTH = 2;

function isNamedByText(place, text) {
  if (place.kind === 'postalCode') return true;

  const [townName, regionCode] = place.label.split(', ').map(normalizeText);
  const segments = ` ${normalizeText(text)} `.split(` ${townName} `);
  if (segments.length === 1) return false;

  const qualifier = segments.at(-1).replaceAll(' ', '');
  return qualifier === '' || qualifier === regionCode || qualifier.length > MAX_CORRECTED_LENGTH;
}

/**
 * Returns the one of `places`, the geocoder's results for `text`, that `text` certainly means.
 * Returns undefined for a shared name, a misspelling, a prefix or a possible state or province,
 * since a guessed origin could report an excluded museum as covered.
 */
export function findUnambiguousPlace(text, places) {
  if (!places.every(isLocality)) return undefined;
  const namedPlaces = places.filter((place) => isNamedByText(place, text));
  return namedPlaces.length === 1 && namedPlaces[0] === places[0] ? places[0] : undefined;
}

export function convertPlaceToLocality({ label, lat, lon }) {
  return { label, lat, lon };
}

/** Returns `locality` with its label trimmed, or undefined if the label is blank. */
export function normalizeLocality(locality) {
  const label = locality.label.trim();
  return label ? { ...locality, label } : undefined;
}
