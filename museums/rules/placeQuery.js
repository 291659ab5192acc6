import { createPhrase, splitWords } from './searchTerms.js';

// Words that are frequent in museum names and rare in town names, unlike "garden" or "center".
const VENUE_WORDS = new Set(
  splitWords(
    'aquarium arboretum art botanic botanical children conservatory gallery historical history ' +
      'institute maritime musée museo museum planetarium science society zoo',
  ),
);
const MAX_NICKNAME_LENGTH = 3;

/** False for text that names a venue, unless it has the form "Science Hill, KY". */
export function isPlaceQuery(query) {
  const words = splitWords(query);
  if (words.length === 0) return false;
  return query.includes(',') || !words.some((word) => VENUE_WORDS.has(word));
}

/**
 * Removes the geocoder's typo corrections ("Adger, AL" for "adler") if `query` starts with a word
 * of the name of `bestMuseum`. A short query keeps all `places`: it can be a nickname such as "LA".
 */
export function filterRelevantPlaces(places, query, bestMuseum) {
  if (!bestMuseum || query.length <= MAX_NICKNAME_LENGTH) return places;
  const prefix = createPhrase(splitWords(query).slice(0, 1));
  const hasPrefix = (text) => createPhrase(splitWords(text)).includes(prefix);
  return hasPrefix(bestMuseum.name) ? places.filter(({ label }) => hasPrefix(label)) : places;
}
