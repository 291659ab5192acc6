import { getDistanceKm } from '../../common/rules/geometry.js';
import { appendValue } from './collections.js';
import { getRegionKey, normalizeName } from './matchKeys.js';

const NEARBY_RADIUS_KM = 25;
const MIN_SHARED_WORD_FRACTION = 0.6;
const STOP_WORDS = new Set('a and at for in of on the'.split(' '));
const GENERIC_WORDS = new Set(
  (
    'american arboretum art arts botanic botanical center centre childrens city college ' +
    'contemporary county fine gallery garden gardens historic historical history house ' +
    'institute museum museums national natural nature park science sciences society state ' +
    'university'
  ).split(' '),
);

function createEntry(museum) {
  const city = normalizeName(museum.city);
  const cityWords = city.split(' ');
  const words = [...new Set(normalizeName(museum.name).split(' '))].filter(
    (word) => !STOP_WORDS.has(word) && !cityWords.includes(word),
  );
  return { museum, city, words };
}

function hasSimilarName(first, second) {
  const sharedWords = first.words.filter((word) => second.words.includes(word));
  const wordCounts = [first.words.length, second.words.length];
  const sharedFraction = sharedWords.length / Math.max(...wordCounts);
  if (sharedFraction === 1) return true;
  if (sharedWords.every((word) => GENERIC_WORDS.has(word))) return false;
  return (
    sharedWords.length === Math.min(...wordCounts) || sharedFraction >= MIN_SHARED_WORD_FRACTION
  );
}

function hasSameContact({ museum: first }, { museum: second }) {
  return Boolean(first.phone) && first.phone === second.phone && first.address === second.address;
}

function isProbableDuplicate(first, second) {
  const isNearby =
    first.city === second.city || getDistanceKm(first.museum, second.museum) <= NEARBY_RADIUS_KM;
  return isNearby && (hasSimilarName(first, second) || hasSameContact(first, second));
}

/** Returns pairs of nearby museums with similar names, or with one phone and address. */
export function findProbableDuplicates(museums) {
  const entriesByRegion = new Map();
  for (const museum of museums) {
    appendValue(entriesByRegion, getRegionKey(museum), createEntry(museum));
  }
  return [...entriesByRegion.values()].flatMap((entries) =>
    entries.flatMap((first, index) =>
      entries
        .slice(index + 1)
        .filter((second) => isProbableDuplicate(first, second))
        .map((second) => [first.museum, second.museum]),
    ),
  );
}
