import { normalizeText } from '../../common/rules/text.js';

const WORD_BY_ABBREVIATION = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    bch: 'beach',
    hts: 'heights',
    jct: 'junction',
    spgs: 'springs',
    twp: 'township',
    cd: 'ciudad',
  }),
);

/** Splits `text` into normalized words. Consecutive initials ("D.C.") form one word. */
export function tokenizeText(text) {
  return normalizeText(text)
    .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '')
    .split(' ')
    .filter(Boolean);
}

/** Expands abbreviations and omits spaces, so that "Ft. Mc Coy" and "Fort McCoy" share a key. */
export function joinTokens(tokens) {
  return tokens.map((token) => WORD_BY_ABBREVIATION.get(token) ?? token).join('');
}

/** Returns `name` without a first word that people omit, as in "The Bronx". */
export function removeOptionalPrefix(name) {
  return name.replace(/^(The|Greater|Ciudad|Heroica) /, '');
}

/** Returns the key of a region or country. It is not expanded: MT is Montana, not "Mount". */
export function getQualifierKey(text) {
  return tokenizeText(text).join('');
}

export function getSearchKey(name) {
  return joinTokens(tokenizeText(name));
}
