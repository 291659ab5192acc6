import {
  delimitWords,
  getTranspositions,
  isOptionalTerm,
  MIN_ACRONYM_LENGTH,
} from './searchTerms.js';

const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 9;
// A shorter term is one edit from a frequent word too often: "cart" starts "Carter", not "art".
const MIN_PROBABLE_TYPO_LENGTH = 5;
const PROBABLE_TYPO_FREQUENCY_RATIO = 20;
const PREFIX_WEIGHT = 0.5;
const CORRECTION_WEIGHT = 0.4;
const CONTRACTION_WEIGHT = 0.8;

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
  const isRare = frequency > 0 && minFrequency <= searchIndex.documents.length;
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

/** Returns the score of `term` for each document id, which is 0 where it does not match. */
function scoreTerm({ documents }, term, variants) {
  const scores = new Float64Array(documents.length);
  for (const { postings, weight } of variants) {
    postings.forEach(({ id, fieldWeight }) => {
      scores[id] = Math.max(scores[id], weight * fieldWeight);
    });
  }
  if (term.length < MIN_ACRONYM_LENGTH) return scores;

  const prefix = delimitWords([term]);
  documents.forEach(({ contractions }, id) => {
    if (!contractions.includes(prefix)) return;
    const weight = `${contractions} `.includes(`${prefix} `) ? 1 : PREFIX_WEIGHT;
    scores[id] = Math.max(scores[id], weight * CONTRACTION_WEIGHT);
  });
  return scores;
}

function matchTerms(searchIndex, terms, findVariants) {
  let ids = searchIndex.documents.map((_, id) => id);
  const totalScores = new Float64Array(ids.length);
  for (const term of terms) {
    const scores = scoreTerm(searchIndex, term, findVariants(searchIndex, term));
    const matchingIds = ids.filter((id) => scores[id] > 0);
    if (matchingIds.length > 0) ids = matchingIds;
    else if (term === terms[0] || !isOptionalTerm(term)) return [];

    for (const id of matchingIds) totalScores[id] += scores[id];
  }
  return ids.map((id) => ({ id, score: totalScores[id] }));
}

/** Returns `{ id, score }[]` for the documents that match `terms`, or failing that their typos. */
export function findMatches(searchIndex, terms) {
  // An optional term comes last, so that it narrows the matches only if some remain.
  const orderedTerms = [...new Set(terms)].sort(
    (first, second) => isOptionalTerm(first) - isOptionalTerm(second),
  );
  const matches = matchTerms(searchIndex, orderedTerms, findStrictVariants);
  return matches.length > 0 ? matches : matchTerms(searchIndex, orderedTerms, findFuzzyVariants);
}
