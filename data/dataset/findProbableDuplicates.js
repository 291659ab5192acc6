import { getDistanceKm } from '../../common/rules/geometry.js';
import { groupRecords } from '../collections.js';
import { getRegionName } from './cells/localityCells.js';
import { getRegionKey, normalizeName } from './matchKeys.js';

const NEARBY_RADIUS_KM = 25;
const STOP_WORDS = new Set('a and at for in of on the'.split(' '));
const GENERIC_WORDS = new Set(
  (
    'american arboretum art arts botanic botanical center centre childrens city college ' +
    'contemporary county fine gallery garden gardens historic historical history house ' +
    'institute museum museums national natural nature park science sciences society state ' +
    'university'
  ).split(' '),
);

function listWords(text) {
  return [...new Set(normalizeName(text).split(' '))].filter((word) => !STOP_WORDS.has(word));
}

function createEntry(museum) {
  return {
    museum,
    name: normalizeName(museum.name),
    city: normalizeName(museum.city),
    words: listWords(museum.name),
    cityWords: listWords(museum.city),
    regionWords: listWords(getRegionName(museum.region)),
  };
}

function hasSimilarName(first, second) {
  // Within one city, "Museum of Science" and "Museum of Science, Boston" are the same name.
  const optionalWords = first.city === second.city ? first.cityWords : [];
  const [shortName, longName] = [first, second]
    .map(({ words }) => words.filter((word) => !optionalWords.includes(word)))
    .sort((firstWords, secondWords) => firstWords.length - secondWords.length);
  const sharedWords = shortName.filter((word) => longName.includes(word));
  if (sharedWords.length === longName.length) return true;
  const localityWords = [...first.regionWords, ...first.cityWords, ...second.cityWords];
  const isDistinctive = (word) => !GENERIC_WORDS.has(word) && !localityWords.includes(word);
  const distinctiveWords = shortName.filter(isDistinctive);
  return distinctiveWords.length > 0 && distinctiveWords.every((word) => longName.includes(word));
}

function hasSameContact({ museum: first }, { museum: second }) {
  return Boolean(first.phone) && first.phone === second.phone && first.address === second.address;
}

function hasCompatibleCategory({ museum: first }, { museum: second }) {
  return first.category === second.category || [first.category, second.category].includes('other');
}

function isProbableDuplicate(first, second) {
  if (first.name === second.name) return true;
  if (!hasCompatibleCategory(first, second)) return false;
  const isNearby =
    first.city === second.city || getDistanceKm(first.museum, second.museum) <= NEARBY_RADIUS_KM;
  return isNearby && (hasSimilarName(first, second) || hasSameContact(first, second));
}

/** Returns pairs with one name in a region, and nearby pairs with similar names or one contact. */
export function findProbableDuplicates(museums) {
  const entriesByRegion = groupRecords(museums.map(createEntry), ({ museum }) =>
    getRegionKey(museum),
  );
  return [...entriesByRegion.values()].flatMap((entries) =>
    entries.flatMap((first, index) =>
      entries
        .slice(index + 1)
        .filter((second) => isProbableDuplicate(first, second))
        .map((second) => [first.museum, second.museum]),
    ),
  );
}
