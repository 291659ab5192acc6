import { getOpenStatus } from '../../museums/rules/hours.js';
import { describeOpenStatus } from '../../museums/rules/hoursText.js';
import { findMuseumById } from '../../museums/rules/lookup.js';
import { formatLocality } from '../../museums/rules/museumText.js';
import { searchMuseums } from '../../museums/rules/search.js';
import { createPhrase, removeStopWords, splitWords } from '../../museums/rules/searchTerms.js';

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

function createWholeWordPhrase(text) {
  return `${createPhrase(removeStopWords(splitWords(text)))} `;
}

/** True if `query` is consecutive whole words of a name of `museum` followed by its locality. */
function isPhraseMatch(museum, query) {
  const queryPhrase = createWholeWordPhrase(query);
  return [museum.name, ...(museum.otherNames ?? [])].some((name) =>
    createWholeWordPhrase(`${name} ${formatLocality(museum)}`).includes(queryPhrase),
  );
}

export function searchMuseumEntities({ query }, { museums, now }) {
  if (query.trim() === '') return { value: [] };
  const matches = searchMuseums(museums, query, { limit: MAX_SEARCH_RESULT_COUNT });
  if (matches.length === 0) return { reply: UNKNOWN_MUSEUM_REPLY };

  // Siri asks which of several matches is meant, but acts on a single one without asking, so
  // "Field Museum" must not resolve to "March Field Air Museum".
  if (matches.length === 1 && !isPhraseMatch(matches[0], query)) {
    const [{ name, city }] = matches;
    return {
      reply: `The closest name in Rotunda is ${name} in ${city}. If you mean that museum, use its full name.`,
    };
  }
  return { value: matches.map((museum) => createMuseumEntity(museum, now)) };
}

export function getMuseumEntities({ museumIds }, { museums, now }) {
  const matches = museumIds.map((museumId) => findMuseumById(museums, museumId)).filter(Boolean);
  return { value: matches.map((museum) => createMuseumEntity(museum, now)) };
}
