import { getDistanceKm } from '../../common/rules/geometry.js';
import { findExactNames, findQualifiedTowns, searchNames } from './nameSearch.js';
import { getQualifierKey, getSearchKey, tokenizeText } from '../../data/gazetteer/searchKey.js';

const MAX_RESULT_COUNT = 8;
const MAX_POSTAL_CODE_TOWN_DISTANCE_KM = 50;
const POSTAL_CODE_PATTERN =
  /\b(?:(\d{5})(?:[\s\p{Pd}]*\d{4}|[\s\p{Pd}]\d{1,3})?|([a-z]\d[a-z])(?:[\s\p{Pd}]*\d[a-z]?\d?)?)\b/giu;
// A street up to its comma, or a word such as "downtown".
const IGNORABLE_PREFIX_PATTERN =
  /^(?:.*\d[^,]*,|(?:(?:the|downtown|greater|metro|near|city of) )+)/i;
// A postal code that is still being typed, CA meaning Canada, or a word such as "area".
const IGNORABLE_SUFFIX_PATTERN = /[ ,](?:\d{1,4}|[a-z]\d|ca|downtown|metro|(?:metro )?area)$/i;

/** Returns the towns that `text` ends with, spelled exactly and followed by their region. */
function findAddressTowns(gazetteer, text) {
  const segments = text
    .split(/[,\n]/)
    .map(tokenizeText)
    .filter((tokens) => tokens.length > 0);
  const streetIndex = segments.findLastIndex((tokens) => /\d/.test(tokens.join('')));
  const streetTokens = streetIndex < 0 ? [] : segments.slice(streetIndex).flat();
  // The town starts after a comma or, failing that, within the segment that holds the street.
  const suffixes = [
    ...segments.map((segment, index) => segments.slice(index).flat()),
    ...streetTokens.map((token, index) => streetTokens.slice(index)),
  ];
  for (const tokens of suffixes) {
    const towns = findQualifiedTowns(gazetteer, tokens);
    if (towns.length > 0) return towns;
  }
  return [];
}

function searchText(gazetteer, text) {
  const entries = searchNames(gazetteer, tokenizeText(text));
  if (entries.length > 0) return entries;
  const addressTowns = findAddressTowns(gazetteer, text);
  if (addressTowns.length > 0) return addressTowns;
  const strippedText = text
    .replace(IGNORABLE_PREFIX_PATTERN, '')
    .replace(IGNORABLE_SUFFIX_PATTERN, '');
  return strippedText === text ? [] : searchNames(gazetteer, tokenizeText(strippedText));
}

// The typed town comes first if the code is a rural area, or is far away and so probably mistyped.
function findOverridingTown(gazetteer, postalEntry, text) {
  if (postalEntry.kind === 'region') {
    return searchText(gazetteer, text).find((town) => town.regionCode === postalEntry.regionCode);
  }
  return findAddressTowns(gazetteer, text).find(
    (town) =>
      !postalEntry.label.startsWith(town.label) &&
      getDistanceKm(town, postalEntry) > MAX_POSTAL_CODE_TOWN_DISTANCE_KM,
  );
}

function isDescribedByText({ qualifierIndex }, postalEntry, text) {
  return (
    getSearchKey(postalEntry.label).startsWith(getSearchKey(text)) ||
    qualifierIndex.get(getQualifierKey(text))?.includes(postalEntry.regionCode)
  );
}

function searchWithPostalCode(gazetteer, match) {
  const { postalIndex, qualifierIndex } = gazetteer;
  const postalEntry = postalIndex.get((match[1] ?? match[2]).toUpperCase());
  const followingText = match.input.slice(match.index + match[0].length);
  const otherText = `${match.input.slice(0, match.index)} ${followingText}`;
  if (postalEntry && isDescribedByText(gazetteer, postalEntry, otherText)) return [postalEntry];
  // The named region or country has no such code in the gazetteer: "44101 Mexico".
  if (qualifierIndex.has(getQualifierKey(otherText))) return [];

  // Five digits before a street name are a house number.
  const followingKey = getQualifierKey(followingText);
  if (followingKey && !qualifierIndex.has(followingKey)) return searchText(gazetteer, match.input);

  if (!postalEntry) return searchText(gazetteer, otherText);
  const town = findOverridingTown(gazetteer, postalEntry, otherText);
  return town ? [town, postalEntry] : [postalEntry];
}

/** Returns the only entry that `text` names without a completion or a correction, or undefined. */
function findUnambiguousEntry(gazetteer, text, entries) {
  const getOnlyEntry = (candidates) => (candidates.length === 1 ? candidates[0] : undefined);
  if (entries.some(({ kind }) => kind === 'postalCode')) return getOnlyEntry(entries);

  const nameText = text.replace(POSTAL_CODE_PATTERN, ' ');
  const namedEntries = findExactNames(gazetteer, tokenizeText(nameText));
  return getOnlyEntry(
    namedEntries.length > 0 ? namedEntries : findAddressTowns(gazetteer, nameText),
  );
}

function createPlace({ label, lat, lon, kind, areaCode }) {
  return { label, lat, lon, kind, ...(areaCode && { areaCode }) };
}

/**
 * Returns the best matches for `query` as `{ label, lat, lon, kind, areaCode? }`, best first. The
 * first also has `isUnambiguous: true` if `query` can mean no other place.
 */
export function geocodeQuery(gazetteer, query) {
  const text = query.normalize('NFKC');
  const postalCodeMatch = [...text.matchAll(POSTAL_CODE_PATTERN)].at(-1);
  const entries = postalCodeMatch
    ? searchWithPostalCode(gazetteer, postalCodeMatch)
    : searchText(gazetteer, text);
  const places = entries.slice(0, MAX_RESULT_COUNT).map(createPlace);
  if (places.length > 0 && findUnambiguousEntry(gazetteer, text, entries) === entries[0]) {
    places[0].isUnambiguous = true;
  }
  return places;
}
