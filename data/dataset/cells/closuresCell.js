import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Holidays from 'date-holidays';

import { normalizeText } from '../../../common/rules/text.js';
import { CellError } from '../errors.js';
import {
  findDate,
  findMonthDay,
  findMonthDayRange,
  isInMonthDayRange,
  ISO_DATE_FORMAT,
} from './dateCells.js';

const EXPANDED_YEAR_COUNT = 4;
const MAX_ANNUAL_RANGE_DAYS = 62;
const MAX_DATED_RANGE_DAYS = 1100;
const HOLIDAYS = [
  { name: "New Year's Day", rule: '01-01' },
  { name: 'Easter', rule: 'easter' },
  { name: 'Memorial Day', rule: 'monday before 06-01' },
  { name: 'Labor Day', rule: '1st monday in September' },
  { name: 'Labour Day', rule: '1st monday in September' },
  { name: 'Thanksgiving', rule: '4th thursday in November', canadianRule: '2nd monday in October' },
  {
    name: 'Day after Thanksgiving',
    rule: 'friday after 4th thursday in November',
    canadianRule: 'tuesday after 2nd monday in October',
  },
  { name: 'Christmas Eve', rule: '12-24' },
  { name: 'Christmas Day', rule: '12-25' },
  { name: "New Year's Eve", rule: '12-31' },
];
// A separator is outside parentheses, and a comma before a bare year is part of a date.
const ENTRY_SEPARATOR_PATTERN = /\s*(?:;|,(?! ?\d{4}(?![-/]\d)))(?![^(]*\))\s*/;
const ENTRY_PATTERN = /^(?<dateText>.*?)(?: ?\((?<note>.+)\))?$/;
const DATED_RANGE_SEPARATOR_PATTERN = / (?:to|through|-) | ?[–—] ?/i;

const datesByYear = new Map();

function listDates(startDate, endDate) {
  const days = eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) });
  return days.map((day) => lightFormat(day, ISO_DATE_FORMAT));
}

function listYearDates(year) {
  if (!datesByYear.has(year)) datesByYear.set(year, listDates(`${year}-01-01`, `${year}-12-31`));
  return datesByYear.get(year);
}

function findHoliday(text) {
  const getKey = (name) => normalizeText(name).replace(/ (?:day|sunday)$/, '');
  return HOLIDAYS.find(({ name }) => getKey(name) === getKey(text));
}

function expandHoliday(holiday, years, country) {
  const calendar = new Holidays();
  calendar.setHoliday((country === 'CA' && holiday.canadianRule) || holiday.rule, holiday.name);
  return years.map((year) => calendar.getHolidays(year)[0].date.slice(0, ISO_DATE_FORMAT.length));
}

function expandAnnualRange(text, range, year) {
  const dates = listYearDates(year).filter((date) =>
    isInMonthDayRange(date.slice('YYYY-'.length), range),
  );
  if (dates.length <= MAX_ANNUAL_RANGE_DAYS) return dates;
  throw new CellError(`"${text}" exceeds ${MAX_ANNUAL_RANGE_DAYS} days. Use a season in hours.`);
}

function expandDatedRange(text) {
  const dates = text.split(DATED_RANGE_SEPARATOR_PATTERN).map(findDate);
  if (dates.length > 2 || dates.includes(undefined)) {
    throw new CellError(
      `"${text}" is not a closure. Write 2027-03-01, 2027-01-05 to 2027-02-10, Dec 25, ` +
        `Aug 1-Aug 31, or one of ${HOLIDAYS.map(({ name }) => name).join(', ')}.`,
    );
  }
  const dayCount = differenceInCalendarDays(parseISO(dates.at(-1)), parseISO(dates[0])) + 1;
  if (dayCount >= 1 && dayCount <= MAX_DATED_RANGE_DAYS) return listDates(dates[0], dates.at(-1));
  throw new CellError(`"${text}" must span 1 to ${MAX_DATED_RANGE_DAYS} days. Correct its end.`);
}

function expandDates(text, years) {
  const monthDay = findMonthDay(text);
  const range = monthDay ? { start: monthDay, end: monthDay } : findMonthDayRange(text);
  if (!range) return expandDatedRange(text);
  return years.flatMap((year) => expandAnnualRange(text, range, year));
}

function parseEntry(text, years, country) {
  const { groups } = ENTRY_PATTERN.exec(text);
  const holiday = findHoliday(groups.dateText);
  const note = groups.note ?? holiday?.name;
  const dates = holiday
    ? expandHoliday(holiday, years, country)
    : expandDates(groups.dateText, years);
  return dates.map((date) => (note ? { date, note } : { date }));
}

/**
 * Converts a `closures` cell to `{ date, note? }[]` in date order. Annual entries expand over
 * `firstYear` and the next three years, so the result does not depend on the clock.
 */
export function parseClosures(text, { firstYear, country }) {
  const years = Array.from({ length: EXPANDED_YEAR_COUNT }, (_, offset) => firstYear + offset);
  const entries = text.split(ENTRY_SEPARATOR_PATTERN).filter(Boolean);
  const closuresByDate = new Map();
  for (const closure of entries.flatMap((entry) => parseEntry(entry, years, country))) {
    closuresByDate.set(closure.date, { ...closure, ...closuresByDate.get(closure.date) });
  }
  return [...closuresByDate.keys()].sort().map((date) => closuresByDate.get(date));
}
