import { getTranspositions } from '../../common/rules/text.js';
import { isOptionalTerm, MIN_ACRONYM_LENGTH } from './searchTerms.js';

const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 9;
// A shorter term is one edit from a frequent word too often: "cart" starts "Carter", not "art".
const MIN_PROBABLE_TYPO_LENGTH = 5;
const PROBABLE_TYPO_FREQUENCY_RATIO = 20;
const PREFIX_WEIGHT = 0.5;
const CORRECTION_WEIGHT = 0.4;

// A variant is `{ postings, weight }`: one indexed word that a term can stand for.
function findCompletions({ wordTree }, term) {
  return [...wordTree.atPrefix(term)].map(([word, postings]) => ({
    postings,
    weight: word === term ? 1 : PREFIX_WEIGHT,
  }));
}

function findCorrections({ wordTree }, term, maxEditCount) {
  const postingLists = [
    ...[...wordTree.fuzzyGet(term, maxEditCount).values()].map(([postings]) => postings),
    ...getTranspositions(term).flatMap((prefix) => [...wordTree.atPrefix(prefix).values()]),
  ];
  return postingLists.map((postings) => ({ postings, weight: CORRECTION_WEIGHT }));
}

/** The dataset has typos too ("Musuem"), so a much more frequent correction always counts. */
function findStrictVariants(searchIndex, term) {
  const completions = findCompletions(searchIndex, term);
  const frequency = completions.reduce((total, { postings }) => total + postings.length, 0);
  const minFrequency = frequency * PROBABLE_TYPO_FREQUENCY_RATIO;
  const isRare = frequency > 0 && minFrequency <= searchIndex.phraseLists.length;
  if (!isRare || term.length < MIN_PROBABLE_TYPO_LENGTH) return completions;

  const corrections = findCorrections(searchIndex, term, 1);
  return [...completions, ...corrections.filter(({ postings }) => postings.length >= minFrequency)];
}

function findFuzzyVariants(searchIndex, term) {
  const completions = findCompletions(searchIndex, term);
  if (term.length < MIN_ONE_EDIT_LENGTH) return completions;
  const maxEditCount = term.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  return [...completions, ...findCorrections(searchIndex, term, maxEditCount)];
}

function findContractions({ contractionsByPrefix }, term) {
  return (contractionsByPrefix.get(term.slice(0, MIN_ACRONYM_LENGTH)) ?? [])
    .filter(({ contraction }) => contraction.startsWith(term))
    .map((posting) => ({
      postings: [posting],
      weight: posting.contraction === term ? 1 : PREFIX_WEIGHT,
    }));
}

/** Returns scores by id: the best of `variants` added to each of the optional `previousScores`. */
function scoreVariants(variants, previousScores) {
  const scores = new Map();
  for (const { postings, weight } of variants) {
    postings.forEach(({ id, fieldWeight }) => {
      const previousScore = previousScores ? previousScores.get(id) : 0;
      if (previousScore === undefined) return;
      const score = previousScore + weight * fieldWeight;
      if (score > (scores.get(id) ?? 0)) scores.set(id, score);
    });
  }
  return scores;
}

function scoreTerms(searchIndex, terms, findVariants) {
  let scores;
  for (const term of terms) {
    const variants = [...findVariants(searchIndex, term), ...findContractions(searchIndex, term)];
    const nextScores = scoreVariants(variants, scores);
    if (nextScores.size > 0) scores = nextScores;
    else if (!scores || !isOptionalTerm(term)) return nextScores;
  }
  return scores;
}

/** Returns scores by id for the museums that match `terms` or, if none do, their corrections. */
export function scoreMatches(searchIndex, terms) {
  // An optional term comes last, so that it narrows the matches only if some remain.
  const orderedTerms = [...new Set(terms)].sort(
    (first, second) => isOptionalTerm(first) - isOptionalTerm(second),
  );
  const scores = scoreTerms(searchIndex, orderedTerms, findStrictVariants);
  return scores.size > 0 ? scores : scoreTerms(searchIndex, orderedTerms, findFuzzyVariants);
}
