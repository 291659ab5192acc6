import SearchableMap from 'minisearch/SearchableMap';
import { memoizeByReference } from '../../common/rules/memoize.js';
import {
  createPhrase,
  expandSynonyms,
  getContractions,
  MIN_ACRONYM_LENGTH,
  removeStopWords,
  splitWords,
} from './searchTerms.js';

export const INDEX_CHUNK_SIZE = 40;

const NAME_WEIGHT = 2;
const OTHER_NAME_WEIGHT = 1.5;
const LOCALITY_WEIGHT = 1;
const CONTRACTION_WEIGHT = 0.8;

// MiniSearch's full-text class walks its radix tree for every occurrence of a word. Using the tree
// directly walks it once per distinct word, which builds the index several times faster.
const getPartialIndex = memoizeByReference(() => ({
  phraseLists: [],
  contractionsByPrefix: new Map(),
  postingsByWord: new Map(),
  wordTree: new SearchableMap(),
}));

function createPostingList({ postingsByWord, wordTree }, word) {
  const postings = [];
  for (const synonym of expandSynonyms(word)) {
    postingsByWord.set(synonym, postings);
    wordTree.set(synonym, postings);
  }
  return postings;
}

function addWords(searchIndex, id, words, weight) {
  // A word counts for more in a short name than in a long one.
  const posting = { id, fieldWeight: weight * (1 + 1 / words.length) };
  for (const word of words) {
    const postings = searchIndex.postingsByWord.get(word) ?? createPostingList(searchIndex, word);
    postings.push(posting);
  }
}

function addContraction({ contractionsByPrefix }, id, contraction) {
  const prefix = contraction.slice(0, MIN_ACRONYM_LENGTH);
  if (!contractionsByPrefix.has(prefix)) contractionsByPrefix.set(prefix, []);
  contractionsByPrefix.get(prefix).push({ id, fieldWeight: CONTRACTION_WEIGHT, contraction });
}

function addMuseum(searchIndex, { name, otherNames = [], city, region }) {
  const id = searchIndex.phraseLists.length;
  const wordLists = [name, ...otherNames].map(splitWords);
  wordLists.forEach((words, index) => {
    addWords(searchIndex, id, words, index === 0 ? NAME_WEIGHT : OTHER_NAME_WEIGHT);
    getContractions(words).forEach((contraction) => addContraction(searchIndex, id, contraction));
  });
  addWords(searchIndex, id, splitWords(`${city} ${region}`), LOCALITY_WEIGHT);
  searchIndex.phraseLists.push(wordLists.map((words) => createPhrase(removeStopWords(words))));
}

/** Indexes up to `museumCount` more of `museums` and returns true once all are indexed. */
export function extendSearchIndex(museums, museumCount) {
  const searchIndex = getPartialIndex(museums);
  const indexedCount = searchIndex.phraseLists.length;
  for (const museum of museums.slice(indexedCount, indexedCount + museumCount)) {
    addMuseum(searchIndex, museum);
  }
  return indexedCount + museumCount >= museums.length;
}

/**
 * Completes and returns the index. Its maps hold postings, `{ id, fieldWeight }[]`, where `id` is an
 * index in `museums` and in `phraseLists`, the normalized names of each museum.
 */
export function getSearchIndex(museums) {
  extendSearchIndex(museums, museums.length);
  return getPartialIndex(museums);
}
