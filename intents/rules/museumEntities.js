import { getOpenStatus } from '../../museums/rules/hours.js';
import { describeOpenStatus } from '../../museums/rules/hoursText.js';
import { findMuseumById } from '../../museums/rules/lookup.js';
import { formatLocality } from '../../museums/rules/museumText.js';
import { searchMuseums } from '../../museums/rules/search.js';
import { createPhrase, removeStopWords, splitWords } from '../../museums/rules/searchTerms.js';

const MAX_SEARCH_RESULT_COUNT = 10;
// No museum has this id, so an action on it replies with `UNKNOWN_MUSEUM_REPLY`.
const NO_MATCH_ENTITY = {
  id: ':no-match',
  name: 'A different museum',
  locality: 'Not in this list',
  address: '',
  openStatus: '',
};

export const UNKNOWN_MUSEUM_REPLY =
  "Rotunda couldn't find that museum. Try its full name and town, or check your program's directory: it may still honour your card.";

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

/** True if `query` is a complete name of `museum`, optionally followed by its locality. */
function isFullName(museum, query) {
  const queryPhrase = createWholeWordPhrase(query);
  return [museum.name, ...(museum.otherNames ?? [])].some(
    (name) =>
      queryPhrase.startsWith(createWholeWordPhrase(name)) &&
      createWholeWordPhrase(`${name} ${formatLocality(museum)}`).startsWith(queryPhrase),
  );
}

export function searchMuseumEntities({ query }, { museums, now }) {
  if (query.trim() === '') return { value: [] };
  const matches = searchMuseums(museums, query, { limit: MAX_SEARCH_RESULT_COUNT });
  if (matches.length === 0) return { reply: UNKNOWN_MUSEUM_REPLY };

  const entities = matches.map((museum) => createMuseumEntity(museum, now));
  // Siri acts on a single result without asking. A second one forces disambiguation, so that
  // "Field Museum" does not resolve to "March Field Air Museum".
  const isUnambiguous = matches.length === 1 && isFullName(matches[0], query);
  return { value: isUnambiguous ? entities : [...entities, NO_MATCH_ENTITY] };
}

export function getMuseumEntities({ museumIds }, { museums, now }) {
  const entities = museumIds.flatMap((museumId) => {
    if (museumId === NO_MATCH_ENTITY.id) return [NO_MATCH_ENTITY];
    const museum = findMuseumById(museums, museumId);
    return museum ? [createMuseumEntity(museum, now)] : [];
  });
  return { value: entities };
}
