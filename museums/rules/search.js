import { getDistanceKm } from '../../common/rules/geometry.js';
import { sortByNumber } from '../../common/rules/sorting.js';
import { getSearchIndex } from './searchIndex.js';
import { scoreMatches } from './searchMatches.js';
import { correctSpacing, createPhrase, removeStopWords, splitWords } from './searchTerms.js';

export const MAX_QUERY_LENGTH = 200;

const EXACT_NAME_BOOST = 4;
const NAME_PREFIX_BOOST = 2;
const NAME_SUBSTRING_BOOST = 1.5;
const PROXIMITY_SCALE_KM = 100;

function getPhraseBoost(phrases, phrase) {
  if (phrases.includes(phrase)) return EXACT_NAME_BOOST;
  if (phrases[0].startsWith(phrase)) return NAME_PREFIX_BOOST;
  return phrases[0].includes(phrase) ? NAME_SUBSTRING_BOOST : 1;
}

function getProximityBoost(museum, origin) {
  if (!origin) return 1;
  return 1 + PROXIMITY_SCALE_KM / (PROXIMITY_SCALE_KM + getDistanceKm(origin, museum));
}

function rankMuseums(museums, terms, origin) {
  const searchIndex = getSearchIndex(museums);
  const phrase = createPhrase(terms);
  const scores = scoreMatches(searchIndex, terms);
  const getInverseRelevance = (id) => {
    const phraseBoost = getPhraseBoost(searchIndex.phraseLists[id], phrase);
    return 1 / (scores.get(id) * phraseBoost * getProximityBoost(museums[id], origin));
  };
  return sortByNumber([...scores.keys()], getInverseRelevance).map((id) => museums[id]);
}

/**
 * Returns up to `limit` of `museums` that match the words of `query`, best match first. Among
 * similar matches, those near the optional `{ lat, lon }` `origin` rank higher.
 */
export function searchMuseums(museums, query, { limit, origin } = {}) {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const terms = removeStopWords(splitWords(query));
  if (terms.length === 0) return [];

  const results = rankMuseums(museums, terms, origin);
  if (results.length > 0) return results.slice(0, limit);

  const correctedTerms = correctSpacing(terms, getSearchIndex(museums).postingsByWord);
  if (correctedTerms === terms) return [];
  return rankMuseums(museums, removeStopWords(correctedTerms), origin).slice(0, limit);
}
