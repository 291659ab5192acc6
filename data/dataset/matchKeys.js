import { createHash } from 'node:crypto';

import { normalizeText } from '../../common/rules/text.js';

const ABBREVIATIONS = { st: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' };
// "(SAMA)" after a name with the same initial is its acronym; "(North Campus)" is a distinct site.
const ACRONYM_SUFFIX_PATTERN = /^((?:The )?([A-Z]).*) \(\2[A-Za-z]+[A-Z]\)$/;
const MAX_ID_WORD_COUNT = 6;
const ID_HASH_LENGTH = 6;

/** Generated ids depend on this function, and users' saved lists depend on those ids. */
export function normalizeName(name) {
  return normalizeText(name.replace(ACRONYM_SUFFIX_PATTERN, '$1'))
    .replace(/^the | (?:the|inc)$/g, '')
    .replace(/\b(?:st|ste|mt|ft)\b/g, (abbreviation) => ABBREVIATIONS[abbreviation]);
}

export function getRegionKey({ region, country }) {
  return `${normalizeText(region)}|${country}`;
}

// normalizeName returns '' for text without Latin letters, which would match all such names.
function getTextKey(text) {
  return normalizeName(text) || text;
}

export function getRegionalNameKey(record, name = record.name) {
  return `${getTextKey(name)}|${getRegionKey(record)}`;
}

export function getMatchKey(record, name = record.name) {
  return `${getRegionalNameKey(record, name)}|${getTextKey(record.city)}`;
}

/** Returns an id that depends only on the record's own name and locality. */
export function generateId(record) {
  const hash = createHash('sha256').update(getMatchKey(record)).digest('hex');
  const nameWords = normalizeName(record.name).split(' ').slice(0, MAX_ID_WORD_COUNT);
  const regionWords = normalizeText(record.region).split(' ');
  return [...nameWords, ...regionWords, hash.slice(0, ID_HASH_LENGTH)].filter(Boolean).join('-');
}
