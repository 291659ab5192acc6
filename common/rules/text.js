/** Lowercases `text`, removes accents and apostrophes, and reduces other punctuation to spaces. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʻʼ`]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Counts code points, so that an emoji counts as one character rather than two UTF-16 units. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns `word` with each pair of adjacent letters swapped, which Levenshtein counts as 2 edits. */
export function getTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
