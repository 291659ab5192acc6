import { getTranspositions } from '../../common/rules/text.js';
import { MAJOR_TOWN_POPULATION } from './gazetteer.js';
import { joinTokens } from '../../data/gazetteer/searchKey.js';

// A match scores its population times one of these weights.
const QUALIFIED_EXACT_WEIGHT = 1e7;
const EXACT_WEIGHT = 100;
const PREFIX_WEIGHT = 1;
const TYPO_WEIGHT = 0.01;

const MIN_FULL_INDEX_PREFIX_LENGTH = 3;
const MIN_TYPO_KEY_LENGTH = 4;
const MIN_DOUBLE_TYPO_KEY_LENGTH = 10;
const MAX_TOKEN_COUNT = 14;
const MAX_KEY_LENGTH = 90;
// BC and NL each stand for a Canadian and a Mexican region. A larger set is a whole country.
const MAX_REGION_COUNT_PER_CODE = 2;

// The last token can be the start of a word rather than an abbreviation: "St" for Stockton.
function getNameKeys(tokens) {
  return [...new Set([joinTokens(tokens), joinTokens(tokens.slice(0, -1)) + tokens.at(-1)])];
}

function getExactValues(index, keys) {
  return keys.flatMap((key) => index.get(key) ?? []);
}

function getPrefixValues(index, prefix) {
  return [...index.atPrefix(prefix).values()].flat();
}

function getFuzzyValues(index, key, maxEditDistance) {
  return [...index.fuzzyGet(key, maxEditDistance).values()].flatMap(([values]) => values);
}

// Levenshtein distance counts a transposition as two edits, so those keys are looked up directly.
function getTypoValues(index, key) {
  if (key.length < MIN_TYPO_KEY_LENGTH) return [];
  return [...getFuzzyValues(index, key, 1), ...getExactValues(index, getTranspositions(key))];
}

function parseExactQualifier(qualifierIndex, tokens) {
  const regionCodes = getExactValues(qualifierIndex, [tokens.join(''), joinTokens(tokens)]);
  return { regionCodes: new Set(regionCodes), isQualifierExact: true };
}

function parseApproximateQualifier(qualifierIndex, tokens) {
  const exactQualifier = parseExactQualifier(qualifierIndex, tokens);
  if (exactQualifier.regionCodes.size > 0) return exactQualifier;
  const key = tokens.join('');
  const prefixCodes = getPrefixValues(qualifierIndex, key);
  const regionCodes = prefixCodes.length > 0 ? prefixCodes : getTypoValues(qualifierIndex, key);
  return { regionCodes: new Set(regionCodes), isQualifierExact: false };
}

/** Returns each way to read `tokens`: as a name alone, or as a name followed by a qualifier. */
function listInterpretations({ qualifierIndex }, tokens, parseQualifier) {
  const isTooLong = tokens.length > MAX_TOKEN_COUNT || tokens.join('').length > MAX_KEY_LENGTH;
  if (tokens.length === 0 || isTooLong) return [];
  const interpretations = [{ nameKeys: getNameKeys(tokens) }];
  for (let splitIndex = 1; splitIndex < tokens.length; splitIndex += 1) {
    const qualifier = parseQualifier(qualifierIndex, tokens.slice(splitIndex));
    if (qualifier.regionCodes.size === 0) continue;
    interpretations.push({ nameKeys: getNameKeys(tokens.slice(0, splitIndex)), ...qualifier });
  }
  return interpretations;
}

function scoreEntries(entries, regionCodes, weight) {
  return entries
    .filter((entry) => !regionCodes || regionCodes.has(entry.regionCode))
    .map((entry) => ({ entry, score: entry.population * weight }));
}

function findExactMatches({ nameIndex }, { nameKeys, regionCodes, isQualifierExact }) {
  const weight = isQualifierExact ? QUALIFIED_EXACT_WEIGHT : EXACT_WEIGHT;
  return scoreEntries(getExactValues(nameIndex, nameKeys), regionCodes, weight);
}

function findRegionWithCountryMatches({ regionWithCountryIndex }, tokens) {
  if (tokens.length < 2) return [];
  const regions = getExactValues(regionWithCountryIndex, [tokens.join('')]);
  return scoreEntries(regions, undefined, EXACT_WEIGHT);
}

function findPrefixMatches(gazetteer, { nameKeys, regionCodes, isQualifierExact }) {
  if (regionCodes && !isQualifierExact) return [];
  const entries = nameKeys.flatMap((key) => {
    const isShort = key.length < MIN_FULL_INDEX_PREFIX_LENGTH;
    return getPrefixValues(isShort ? gazetteer.majorNameIndex : gazetteer.nameIndex, key);
  });
  return scoreEntries(entries, regionCodes, PREFIX_WEIGHT);
}

// A correction is offered only if it is far more populous than every match spelled as typed.
function findTypoMatches({ nameIndex, majorNameIndex }, interpretations, literalMatches) {
  const minScore = Math.max(0, ...literalMatches.map(({ entry }) => entry.population));
  if (minScore >= MAJOR_TOWN_POPULATION) return [];
  const index = literalMatches.length > 0 ? majorNameIndex : nameIndex;
  return interpretations.flatMap(({ nameKeys: [key], regionCodes }) => {
    const entries = getTypoValues(index, key);
    if (key.length >= MIN_DOUBLE_TYPO_KEY_LENGTH) {
      entries.push(...getFuzzyValues(majorNameIndex, key, 2));
    }
    return scoreEntries(entries, regionCodes, TYPO_WEIGHT).filter(({ score }) => score > minScore);
  });
}

function rankMatches(matches) {
  const sortedMatches = matches.toSorted((first, second) => second.score - first.score);
  return [...new Set(sortedMatches.map((match) => match.entry))];
}

/** Returns the towns and regions that match `tokens`, best first. */
export function searchNames(gazetteer, tokens) {
  const hasNumber = tokens.some((token) => /^\d+$/.test(token));
  const parseQualifier = hasNumber ? parseExactQualifier : parseApproximateQualifier;
  const interpretations = listInterpretations(gazetteer, tokens, parseQualifier);
  const literalMatches = interpretations.flatMap((interpretation) => [
    ...findExactMatches(gazetteer, interpretation),
    ...findPrefixMatches(gazetteer, interpretation),
  ]);
  literalMatches.push(...findRegionWithCountryMatches(gazetteer, tokens));
  const typoMatches = hasNumber ? [] : findTypoMatches(gazetteer, interpretations, literalMatches);
  return rankMatches([...literalMatches, ...typoMatches]);
}

/** Returns the towns and regions whose whole name is `tokens`, apart from a trailing qualifier. */
export function findExactNames(gazetteer, tokens) {
  return rankMatches(
    listInterpretations(gazetteer, tokens, parseApproximateQualifier).flatMap((interpretation) =>
      findExactMatches(gazetteer, interpretation),
    ),
  );
}

/** Returns the towns for which `tokens` is exactly a name followed by a region. */
export function findQualifiedTowns(gazetteer, tokens) {
  return rankMatches(
    listInterpretations(gazetteer, tokens, parseExactQualifier)
      .filter(
        ({ regionCodes, isQualifierExact }) =>
          isQualifierExact && regionCodes.size <= MAX_REGION_COUNT_PER_CODE,
      )
      .flatMap((interpretation) => findExactMatches(gazetteer, interpretation)),
  );
}
