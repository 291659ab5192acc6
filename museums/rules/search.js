import { getDistanceKm } from '../../common/rules/geometry.js';
import { ALL_FIELDS, getSearchIndex, WORD_FIELDS } from './searchIndex.js';
import {
  createPhrase,
  delimitWords,
  getTranspositions,
  MIN_ACRONYM_LENGTH,
  removeStopWords,
  separateJoinedWords,
  splitWords,
} from './searchTerms.js';

export const MAX_QUERY_LENGTH = 200;

const MAX_SELECTIVE_MATCH_COUNT = 200;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 9;
const FIELD_BOOSTS = { name: 2, otherNames: 1.5, locality: 1, contractions: 1 };
const EXACT_NAME_BOOST = 4;
const NAME_PREFIX_BOOST = 2;
const NAME_SUBSTRING_BOOST = 1.5;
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

function createPrefixPredicate(term) {
  const delimitedTerm = delimitWords([term]);
  return ({ delimitedWords }) => delimitedWords.includes(delimitedTerm);
}

/**
 * Returns `{ id, score }[]`. A frequent term such as "m" or "museum" only filters the matches:
 * scoring it would exceed the frame budget and contribute little to their order.
 */
function findMatches({ miniSearch, documents }, terms) {
  const selectiveTerms = [];
  const predicates = [];
  for (const term of new Set(terms)) {
    const hasPrefix = createPrefixPredicate(term);
    if (documents.filter(hasPrefix).length > MAX_SELECTIVE_MATCH_COUNT) predicates.push(hasPrefix);
    else selectiveTerms.push(term);
  }
  const filterMatches = (candidates) =>
    predicates.reduce(
      (matches, hasPrefix) => matches.filter(({ id }) => hasPrefix(documents[id])),
      candidates,
    );
  if (selectiveTerms.length === 0)
    return filterMatches(documents).map(({ id }) => ({ id, score: 1 }));

  const runQueries = (queries) =>
    filterMatches(miniSearch.search({ combineWith: 'AND', queries }, { boost: FIELD_BOOSTS }));
  const exactMatches = runQueries(selectiveTerms.map(createTermQuery));
  return exactMatches.length > 0 ? exactMatches : runQueries(selectiveTerms.map(createTypoQuery));
}

function getPhraseBoost({ phrases }, phrase) {
  if (phrases.includes(phrase)) return EXACT_NAME_BOOST;
  if (phrases[0].startsWith(phrase)) return NAME_PREFIX_BOOST;
  return phrases[0].includes(phrase) ? NAME_SUBSTRING_BOOST : 1;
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

  const searchIndex = getSearchIndex(museums);
  const matches = findMatches(searchIndex, terms);
  if (matches.length === 0) {
    const separatedTerms = terms.flatMap((term) =>
      separateJoinedWords(term, searchIndex.vocabulary),
    );
    if (separatedTerms.length === terms.length) return [];
    return searchMuseums(museums, separatedTerms.join(' '), { limit, origin });
  }

  const phrase = createPhrase(terms);
  return matches
    .map(({ id, score }) => {
      const museum = museums[id];
      const phraseBoost = getPhraseBoost(searchIndex.documents[id], phrase);
      return { museum, score: score * phraseBoost * getProximityBoost(museum, origin) };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, limit)
    .map(({ museum }) => museum);
}
