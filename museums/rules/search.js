import { getDistanceKm } from '../../common/rules/geometry.js';
import { ALL_FIELDS, getSearchIndex, WORD_FIELDS } from './searchIndex.js';
import { getTranspositions, removeStopWords, splitWords } from './searchTerms.js';

const MAX_QUERY_LENGTH = 200;
const MIN_ACRONYM_LENGTH = 3;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 9;
const FIELD_BOOSTS = { name: 2, otherNames: 1.5, locality: 1, acronyms: 1 };
const EXACT_NAME_BOOST = 4;
const NAME_PREFIX_BOOST = 2;
const PROXIMITY_SCALE_KM = 100;

function createTermQuery(term) {
  const fields = term.length >= MIN_ACRONYM_LENGTH ? ALL_FIELDS : WORD_FIELDS;
  return { queries: [term], fields, prefix: true };
}

function createTypoQuery(term) {
  if (term.length < MIN_ONE_EDIT_LENGTH) return createTermQuery(term);
  const fuzzyQuery = { queries: [term], fuzzy: term.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1 };
  return {
    combineWith: 'OR',
    queries: [fuzzyQuery, ...getTranspositions(term)],
    fields: WORD_FIELDS,
    prefix: true,
  };
}

function findMatches(miniSearch, terms, createQuery) {
  return miniSearch.search(
    { combineWith: 'AND', queries: terms.map(createQuery) },
    { boost: FIELD_BOOSTS },
  );
}

function getPhraseBoost({ name, otherPhrases }, phrase) {
  if (name === phrase || otherPhrases.includes(phrase)) return EXACT_NAME_BOOST;
  return name.startsWith(phrase) ? NAME_PREFIX_BOOST : 1;
}

function getProximityBoost(museum, origin) {
  if (!origin) return 1;
  return 1 + PROXIMITY_SCALE_KM / (PROXIMITY_SCALE_KM + getDistanceKm(origin, museum));
}

/**
 * Returns up to `limit` of `museums` that match every word of `query`, best match first. Among
 * similar matches, those near the optional `{ lat, lon }` `origin` rank higher.
 */
export function searchMuseums(museums, query, { limit, origin } = {}) {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const terms = removeStopWords(splitWords(query));
  if (terms.length === 0) return [];

  const { miniSearch, documents } = getSearchIndex(museums);
  const exactMatches = findMatches(miniSearch, terms, createTermQuery);
  const matches =
    exactMatches.length > 0 ? exactMatches : findMatches(miniSearch, terms, createTypoQuery);
  const phrase = terms.join(' ');
  return matches
    .map(({ id, score }) => ({
      museum: museums[id],
      score: score * getPhraseBoost(documents[id], phrase) * getProximityBoost(museums[id], origin),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, limit)
    .map(({ museum }) => museum);
}
