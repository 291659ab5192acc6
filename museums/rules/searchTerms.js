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
const PLURAL_SUFFIX_PATTERN = /([a-z]{2}[a-rt-z])s\b/g;
const MIN_SPLIT_LENGTH = 2;
const MAX_PARTICLE_LENGTH = 3;
const DOTTED_INITIAL_PATTERN = /\b(\w)\.(?=\w\b)/g;

export const MIN_ACRONYM_LENGTH = 3;

/** Returns the normalized words of `text`; "U.S." becomes "us" and "Gardens" "garden". */
export function splitWords(text) {
  const normalizedText = normalizeText(text.replace(DOTTED_INITIAL_PATTERN, '$1'));
  return normalizedText ? normalizedText.replace(PLURAL_SUFFIX_PATTERN, '$1').split(' ') : [];
}

/** Returns `words` unchanged if all are stop words, since "the" also begins "Theodore". */
export function removeStopWords(words) {
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

/** True for "museum" and its prefixes, which people add to any name, as in "Frick museum". */
export function isOptionalTerm(term) {
  return 'museum'.startsWith(term);
}

/**
 * Joins `words` with one spelling for each group of synonyms, for comparing names. A space precedes
 * every word, so that a substring test matches only at the start of one.
 */
export function createPhrase(words) {
  return ` ${words.map((word) => SYNONYMS_BY_WORD.get(word)?.[0] ?? word).join(' ')}`;
}

export function expandSynonyms(word) {
  return SYNONYMS_BY_WORD.get(word) ?? [word];
}

/** Returns the acronyms of `words` without stop words ("mfa") and with "of" ("moma"). */
function getAcronyms(words) {
  let shortAcronym = '';
  let longAcronym = '';
  for (const word of words) {
    const isKeyword = !STOP_WORDS.has(word);
    if (isKeyword) shortAcronym += word[0];
    if (isKeyword || word === 'of') longAcronym += word[0];
  }
  return [shortAcronym, longAcronym].filter((acronym) => acronym.length >= MIN_ACRONYM_LENGTH);
}

/** Returns the one-word forms of a name: its acronyms, and "deyoung" for "de Young". */
export function getContractions(words) {
  const [firstWord, secondWord] = words;
  const hasParticle =
    secondWord && firstWord.length <= MAX_PARTICLE_LENGTH && !STOP_WORDS.has(firstWord);
  return hasParticle ? [...getAcronyms(words), firstWord + secondWord] : getAcronyms(words);
}

/** Returns the two keys of `vocabulary` that `text` joins without a space, or `[text]`. */
function separateJoinedWords(text, vocabulary) {
  if (vocabulary.has(text)) return [text];
  for (let index = MIN_SPLIT_LENGTH; index <= text.length - MIN_SPLIT_LENGTH; index += 1) {
    const words = splitWords(`${text.slice(0, index)} ${text.slice(index)}`);
    if (words.every((word) => vocabulary.has(word))) return words;
  }
  return [text];
}

/** Returns `terms` with missing spaces added, or else one stray space ("wonder lab") removed. */
export function correctSpacing(terms, vocabulary) {
  const separatedTerms = terms.flatMap((term) => separateJoinedWords(term, vocabulary));
  if (separatedTerms.length > terms.length) return separatedTerms;

  const joinedPairs = terms.slice(1).map((term, index) => terms[index] + term);
  const pairIndex = joinedPairs.findIndex((joinedPair) => vocabulary.has(joinedPair));
  if (pairIndex === -1) return terms;
  return [...terms.slice(0, pairIndex), joinedPairs[pairIndex], ...terms.slice(pairIndex + 2)];
}
