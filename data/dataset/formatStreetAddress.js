import { normalizeText } from '../../common/rules/text.js';

const LOCALITY_SUFFIX_PATTERN =
  /(?:^|,)[^,\d]+,[a-z .]+ (?:\d{5}(?:-\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d)$/i;
const POST_OFFICE_BOX_PATTERN =
  /\b(?:p\.? ?o\.? ?(?:box|drawer)|post office box|box(?= \d)) ?\w*/gi;
const UPPERCASE_WORD_PATTERN = /^(?:[NS][EW]|US|SR|FM|CR|RR|MLK|JFK|II|III|[A-Z]\d+|\d+[A-Z])$/;

function capitalizeWord(word) {
  if (UPPERCASE_WORD_PATTERN.test(word)) return word;
  return word
    .toLowerCase()
    .replace(/^(?!(?:and|of|at)$)\p{L}|(?<=^mc|^[od]')\p{L}/gu, (letter) => letter.toUpperCase());
}

/** Reduces a roster's mailing address to its street, in normal case; '' for a post office box. */
export function formatStreetAddress(address, city = '') {
  const parts = address
    .replace(LOCALITY_SUFFIX_PATTERN, '')
    .replace(POST_OFFICE_BOX_PATTERN, '')
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const cityIndex = parts.findLastIndex((part) => normalizeText(part) === normalizeText(city));
  const street = (cityIndex > 0 ? parts.slice(0, cityIndex) : parts).join(', ');
  return street === street.toUpperCase() ? street.replace(/[\p{L}\d']+/gu, capitalizeWord) : street;
}
