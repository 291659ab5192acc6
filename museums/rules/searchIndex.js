import MiniSearch from 'minisearch';
import { memoizeByReference } from '../../common/rules/memoize.js';
import { formatLocality } from './museumText.js';
import { expandSynonyms, getAcronyms, removeStopWords, splitWords } from './searchTerms.js';

export const WORD_FIELDS = ['name', 'otherNames', 'locality'];
export const ALL_FIELDS = [...WORD_FIELDS, 'acronyms'];

const getPartialIndex = memoizeByReference(() => ({
  documents: [],
  miniSearch: new MiniSearch({
    fields: ALL_FIELDS,
    tokenize: (normalizedText) => normalizedText.split(' '),
    processTerm: expandSynonyms,
    searchOptions: { processTerm: (term) => term },
  }),
}));

function createDocument(museum, museumIndex) {
  const wordLists = [museum.name, ...(museum.otherNames ?? [])].map(splitWords);
  const [nameKeywords, ...otherKeywordLists] = wordLists.map(removeStopWords);
  const otherKeywords = new Set(otherKeywordLists.flat());
  // A word that several names share would otherwise score once for each of them.
  nameKeywords.forEach((keyword) => otherKeywords.delete(keyword));
  return {
    id: museumIndex,
    name: nameKeywords.join(' '),
    otherNames: [...otherKeywords].join(' '),
    locality: splitWords(formatLocality(museum)).join(' '),
    acronyms: [...new Set(wordLists.flatMap(getAcronyms))].join(' '),
    otherPhrases: otherKeywordLists.map((keywords) => keywords.join(' ')),
  };
}

/** Indexes up to `museumCount` more of `museums` and returns true once all are indexed. */
export function extendSearchIndex(museums, museumCount) {
  const { documents, miniSearch } = getPartialIndex(museums);
  for (const museum of museums.slice(documents.length, documents.length + museumCount)) {
    const searchDocument = createDocument(museum, documents.length);
    documents.push(searchDocument);
    miniSearch.add(searchDocument);
  }
  return documents.length === museums.length;
}

/** Returns the complete `{ miniSearch, documents }`. A document's id is its index in `museums`. */
export function getSearchIndex(museums) {
  extendSearchIndex(museums, museums.length);
  return getPartialIndex(museums);
}
