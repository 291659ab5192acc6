import MiniSearch from 'minisearch';
import { memoizeByReference } from '../../common/rules/memoize.js';
import { formatLocality } from './museumText.js';
import {
  createPhrase,
  delimitWords,
  expandSynonyms,
  getContractions,
  removeStopWords,
  splitWords,
} from './searchTerms.js';

export const INDEX_CHUNK_SIZE = 40;
export const WORD_FIELDS = ['name', 'otherNames', 'locality'];
export const ALL_FIELDS = [...WORD_FIELDS, 'contractions'];

const getPartialIndex = memoizeByReference(() => ({
  documents: [],
  vocabulary: new Set(),
  miniSearch: new MiniSearch({
    fields: ALL_FIELDS,
    tokenize: (normalizedText) => normalizedText.split(' '),
    processTerm: expandSynonyms,
    searchOptions: { processTerm: (term) => term },
  }),
}));

function createDocument(museum, museumIndex) {
  const wordLists = [museum.name, ...(museum.otherNames ?? [])].map(splitWords);
  const [nameWords, ...otherWordLists] = wordLists;
  // A word that several names share would otherwise score once for each of them.
  const otherWords = [...new Set(otherWordLists.flat())].filter(
    (word) => !nameWords.includes(word),
  );
  const localityWords = splitWords(formatLocality(museum));
  const allWords = [...nameWords, ...otherWords, ...localityWords].flatMap(expandSynonyms);
  return {
    id: museumIndex,
    name: nameWords.join(' '),
    otherNames: otherWords.join(' '),
    locality: localityWords.join(' '),
    contractions: [...new Set(wordLists.flatMap(getContractions))].join(' '),
    phrases: wordLists.map((words) => createPhrase(removeStopWords(words))),
    delimitedWords: delimitWords(allWords),
  };
}

/** Indexes up to `museumCount` more of `museums` and returns true once all are indexed. */
export function extendSearchIndex(museums, museumCount) {
  const { documents, vocabulary, miniSearch } = getPartialIndex(museums);
  for (const museum of museums.slice(documents.length, documents.length + museumCount)) {
    const searchDocument = createDocument(museum, documents.length);
    documents.push(searchDocument);
    searchDocument.delimitedWords.split(' ').forEach((word) => vocabulary.add(word));
    miniSearch.add(searchDocument);
  }
  return documents.length === museums.length;
}

/** Completes and returns `{ miniSearch, documents, vocabulary }`. Ids are indexes in `museums`. */
export function getSearchIndex(museums) {
  extendSearchIndex(museums, museums.length);
  return getPartialIndex(museums);
}
