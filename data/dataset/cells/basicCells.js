import { PROGRAM_CODES } from '../../../common/rules/programs.js';
import { MAX_NAME_LENGTH } from '../../../museums/rules/datasetSchema.js';
import { CellError } from '../errors.js';

const ID_PATTERN = /^[a-z0-9]+(?:-[a-z0-9]+)+$/;
const DECIMAL_PATTERN = /^[+-]?\d+(?:[.,]\d*)?(?:e[+-]?\d+)?$/i;
const TRUE_VALUES = ['yes', 'y', 'true', '1', 'x'];
const FALSE_VALUES = ['no', 'n', 'false', '0'];
const MAX_RADIUS_MI = 500;

export function parseId(text) {
  if (ID_PATTERN.test(text)) return text;
  throw new CellError('Use lowercase words joined by hyphens, such as adler-planetarium-il.');
}

export function parseName(text) {
  if (text.length <= MAX_NAME_LENGTH) return text;
  throw new CellError(`Use ${MAX_NAME_LENGTH} characters or fewer.`);
}

export function parseNames(text) {
  return text.split(/\s*;\s*/).filter(Boolean);
}

function parseDecimal(text, minimum, maximum) {
  const decimalText = text.replace(/^[−–]/, '-');
  const value = Number(decimalText.replace(',', '.'));
  if (DECIMAL_PATTERN.test(decimalText) && value >= minimum && value <= maximum) return value;
  throw new CellError(`Use a decimal number from ${minimum} to ${maximum}.`);
}

export function parseDegrees(text, maxDegrees) {
  return parseDecimal(text.replace(/\s*°$/, ''), -maxDegrees, maxDegrees);
}

export function parseRadiusMi(text) {
  return parseDecimal(text.replace(/\s*(?:mi\.?|miles)$/i, ''), 0, MAX_RADIUS_MI);
}

export function parseBoolean(text) {
  if (TRUE_VALUES.includes(text.toLowerCase())) return true;
  if (FALSE_VALUES.includes(text.toLowerCase())) return false;
  throw new CellError('Use yes, no or a blank cell.');
}

// Any text omits the museum, so "no" would do the opposite of what its author intends.
export function parseReason(text) {
  if (![...TRUE_VALUES, ...FALSE_VALUES].includes(text.toLowerCase())) return text;
  throw new CellError('Write the reason as a sentence, or clear the cell to list the museum.');
}

export function parseChoice(text, choices) {
  if (choices.includes(text.toLowerCase())) return text.toLowerCase();
  throw new CellError(`Use one of ${choices.join(', ')}.`);
}

export function parsePrograms(text) {
  const codes = text
    .toUpperCase()
    .split(/[\s,;/|&]+/)
    .filter((code) => code !== '' && code !== 'AND');
  if (codes.length > 0 && codes.every((code) => PROGRAM_CODES.includes(code))) {
    return PROGRAM_CODES.filter((code) => codes.includes(code));
  }
  throw new CellError(`Use codes from ${PROGRAM_CODES.join(', ')}, separated by spaces.`);
}
