import SearchableMap from 'minisearch/SearchableMap';
import { memoizeByReference } from '../../common/rules/memoize.js';
import {
  createPhrase,
  delimitWords,
  expandSynonyms,
  getContractions,
  removeStopWords,
  splitWords,
} from './searchTerms.js';

export const INDEX_CHUNK_SIZE = 80;

const NAME_WEIGHT = 2;
const OTHER_NAME_WEIGHT = 1.5;
const LOCALITY_WEIGHT = 1;

// MiniSearch's full-text class walks its radix tree for every occurrence of a word. Using the tree
// directly walks it once per distinct word, which builds the index several times faster.
const getPartialIndex = memoizeByReference(() => ({
  documents: [],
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

function addField(searchIndex, words, weight) {
  // A word counts for more in a short name than in a long one.
  const fieldWeight = weight * (1 + 1 / words.length);
  const posting = { id: searchIndex.documents.length, fieldWeight };
  for (const word of words) {
    const postings = searchIndex.postingsByWord.get(word) ?? createPostingList(searchIndex, word);
    postings.push(posting);
  }
}

function addMuseum(searchIndex, { name, otherNames = [], city, region }) {
  const wordLists = [name, ...otherNames].map(splitWords);
  wordLists.forEach((words, index) =>
    addField(searchIndex, words, index === 0 ? NAME_WEIGHT : OTHER_NAME_WEIGHT),
  );
  addField(searchIndex, splitWords(`${city} ${region}`), LOCALITY_WEIGHT);
  searchIndex.documents.push({
    phrases: wordLists.map((words) => createPhrase(removeStopWords(words))),
    contractions: delimitWords(wordLists.flatMap(getContractions)),
  });
}

/** Indexes up to `museumCount` more of `museums` and returns true once all are indexed. */
export function extendSearchIndex(museums, museumCount) {
  const searchIndex = getPartialIndex(museums);
  const { documents } = searchIndex;
  for (const museum of museums.slice(documents.length, documents.length + museumCount)) {
    addMuseum(searchIndex, museum);
  }
  return documents.length === museums.length;
}

/**
 * Completes and returns `{ documents, postingsByWord, wordTree }`. Both maps give a word's
 * `{ id, fieldWeight }[]`, where `id` is an index in `museums` and `documents`.
 */
export function getSearchIndex(museums) {
  extendSearchIndex(museums, museums.length);
  return getPartialIndex(museums);
}
