import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { LEAP_YEAR } from '../../../common/rules/calendar.js';
import { CellError } from '../errors.js';

export const ISO_DATE_FORMAT = 'yyyy-MM-dd';

const DATE_FORMATS = ['y M d', 'M d y', 'd M y', 'MMMM d y', 'd MMMM y'];
// Spreadsheets save a typed "Dec 25" as "25-Dec".
const MONTH_DAY_FORMATS = ['MMMM d', 'd MMMM'];
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}(?::[\d.]+)?\s*(?:Z|[+-]\d{2}:?\d{2}|[AP]M)?$/i;
const FOUR_DIGIT_YEAR_PATTERN = /^20\d\d-/;

/** Replaces each spelling of a range separator (`–`, ` - `, ` to `, ` through `) with `-`. */
export function normalizeRanges(text) {
  return text.replace(/\s*[-\u2010-\u2015−]\s*|\s+(?:to|through|thru|until)\s+/gi, '-');
}

function findInterpretations(text, inputFormats, outputFormat) {
  const words = text
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/gi, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const dates = inputFormats
    .map((inputFormat) => parse(words, inputFormat, new Date(LEAP_YEAR, 0)))
    .filter(isValid);
  return [...new Set(dates.map((date) => format(date, outputFormat)))];
}

/** Returns the ISO date that `text` spells, or undefined. Throws if it spells two dates. */
export function findDate(text) {
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  const dates = findInterpretations(dateText, DATE_FORMATS, ISO_DATE_FORMAT).filter((date) =>
    FOUR_DIGIT_YEAR_PATTERN.test(date),
  );
  if (dates.length > 1) throw new CellError(`The date is ambiguous. Write ${dates.join(' or ')}.`);
  return dates[0];
}

export function parseDate(text) {
  const date = findDate(text);
  if (date) return date;
  throw new CellError('Use an existing date in the form YYYY-MM-DD, such as 2026-09-23.');
}

/** Returns the `MM-DD` value of text such as `Dec 25`, or undefined. */
export function findMonthDay(text) {
  return findInterpretations(text, MONTH_DAY_FORMATS, 'MM-dd')[0];
}

/** Returns `{ start, end }` for text such as `May 1-Oct 31` or `Dec 24-26`, or undefined. */
export function findMonthDayRange(text) {
  const parts = normalizeRanges(text)
    .replace(/^([a-z.]+) (\d+)-(\d+)$/i, (range, month, startDay, endDay) =>
      Number(startDay) < Number(endDay) ? `${month} ${startDay}-${month} ${endDay}` : range,
    )
    .split('-');
  const [start, end] = parts.map(findMonthDay);
  return parts.length === 2 && start && end ? { start, end } : undefined;
}

export function isInMonthDayRange(monthDay, { start, end }) {
  if (start <= end) return start <= monthDay && monthDay <= end;
  return start <= monthDay || monthDay <= end;
}
