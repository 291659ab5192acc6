import { normalizeText } from '../../common/rules/text.js';

const STOP_WORDS = new Set(['and', 'at', 'for', 'in', 'of', 'on', 'the']);
const SYNONYM_GROUPS = [
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['center', 'centre'],
  ['harbor', 'harbour'],
  ['botanic', 'botanical'],
];
const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((word) => [word, group])),
);
const DOTTED_INITIAL_PATTERN = /\b(\w)\.(?=\w\b)/g;
const MIN_INITIALS_LENGTH = 3;

/** Returns the normalized words of `text`; "U.S." is the one word "us". */
export function splitWords(text) {
  const normalizedText = normalizeText(text.replace(DOTTED_INITIAL_PATTERN, '$1'));
  return normalizedText ? normalizedText.split(' ') : [];
}

/** Returns `words` unchanged if all are stop words, since "the" also begins "Theodore". */
export function removeStopWords(words) {
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

export function expandSynonyms(word) {
  return SYNONYMS_BY_WORD.get(word) ?? word;
}

/** Returns the acronyms of a name's `words`, without stop words ("mfa") and with "of" ("moma"). */
export function getAcronyms(words) {
  let shortAcronym = '';
  let longAcronym = '';
  for (const word of words) {
    const isKeyword = !STOP_WORDS.has(word);
    if (isKeyword) shortAcronym += word[0];
    if (isKeyword || word === 'of') longAcronym += word[0];
  }
  const acronyms = shortAcronym === longAcronym ? [shortAcronym] : [shortAcronym, longAcronym];
  return acronyms.filter((acronym) => acronym.length >= MIN_INITIALS_LENGTH);
}

/** Returns `word` with each pair of adjacent letters swapped, which Levenshtein counts as 2 edits. */
export function getTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
