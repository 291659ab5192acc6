import { normalizeText } from '../../common/rules/text.js';

const KEYWORD_PATTERNS = {
  art: /\b(?:art|arte|fine arts|visual arts|decorative arts|sculpture|photography)\b/,
  science: /\b(?:sciences?|planetarium|observatory|natural history)\b/,
  history: /\b(?:(?<!natural )history|historical|historic (?:site|house))\b/,
  children: /\b(?:childrens(?: \w+)? museum|kids)\b/,
  garden: /\b(?:botanic|botanical|arboretum|(?<!sculpture )gardens?)\b/,
  maritime: /\b(?:maritime|seaport|whaling|nautical|naval|battleship|lighthouse museum)\b/,
};

/** Returns the one category whose keywords occur in `name`; `other` if none or several do. */
export function inferCategory({ name, city }) {
  // A city such as Winter Garden says nothing about the collection.
  const words = ` ${normalizeText(name)} `.replace(` ${normalizeText(city)} `, ' ');
  const categories = Object.keys(KEYWORD_PATTERNS).filter((category) =>
    KEYWORD_PATTERNS[category].test(words),
  );
  return categories.length === 1 ? categories[0] : 'other';
}
