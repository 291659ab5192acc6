import { getOpenStatus } from '../../museums/rules/hours.js';
import { describeOpenStatus } from '../../museums/rules/hoursText.js';
import { findMuseumById } from '../../museums/rules/lookup.js';
import { formatLocality } from '../../museums/rules/museumText.js';
import { searchMuseums } from '../../museums/rules/search.js';
import {
  expandSynonyms,
  getContractions,
  removeStopWords,
  splitWords,
} from '../../museums/rules/searchTerms.js';

const MAX_SEARCH_RESULT_COUNT = 10;

export const UNKNOWN_MUSEUM_REPLY =
  "Rotunda doesn't list that museum. It may still honour your card, so check your program's directory.";

/** Returns the fields of a museum that Shortcuts can read. */
export function createMuseumEntity(museum, now) {
  const { label, detail } = describeOpenStatus(getOpenStatus(museum, now));
  return {
    id: museum.id,
    name: museum.name,
    locality: formatLocality(museum),
    address: museum.address,
    openStatus: label + detail,
  };
}

function hasEveryWord(museum, query) {
  const wordLists = [museum.name, ...(museum.otherNames ?? [])].map(splitWords);
  const words = [
    ...wordLists.flat(),
    ...wordLists.flatMap(getContractions),
    ...splitWords(formatLocality(museum)),
  ].flatMap(expandSynonyms);
  return removeStopWords(splitWords(query)).every((word) => words.includes(word));
}

export function searchMuseumEntities({ query }, { museums, now }) {
  const matches = searchMuseums(museums, query, { limit: MAX_SEARCH_RESULT_COUNT });
  // Siri asks which of several matches is meant, but acts on a single one without asking, so
  // "Getty" must not resolve to a museum in Gettysburg.
  const isResolvable = matches.length > 1 || matches.some((museum) => hasEveryWord(museum, query));
  if (!isResolvable) return { reply: UNKNOWN_MUSEUM_REPLY };
  return { value: matches.map((museum) => createMuseumEntity(museum, now)) };
}

export function getMuseumEntities({ museumIds }, { museums, now }) {
  const matches = museumIds.map((museumId) => findMuseumById(museums, museumId)).filter(Boolean);
  return { value: matches.map((museum) => createMuseumEntity(museum, now)) };
}
