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

export function tokenizeText(text) {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Expands abbreviations and omits spaces, so that "Ft. Mc Coy" and "Fort McCoy" share a key. */
export function joinTokens(tokens) {
  return tokens.map((token) => WORD_BY_ABBREVIATION.get(token) ?? token).join('');
}

export function getSearchKey(name) {
  return joinTokens(tokenizeText(name));
}
