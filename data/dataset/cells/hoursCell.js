import { DAYS_PER_WEEK } from '../../../common/rules/calendar.js';
import { CellError } from '../errors.js';
import { findMonthDayRange, isInMonthDayRange, normalizeRanges } from './dateCells.js';
import { parseTimeRange, TIME_RANGE_SOURCE } from './timeRange.js';

const WEEKDAY_PATTERNS = [
  /^sun(?:days?)?$/,
  /^mon(?:days?)?$/,
  /^tue(?:s|sdays?)?$/,
  /^wed(?:s|nesdays?)?$/,
  /^thu(?:rs?|rsdays?)?$/,
  /^fri(?:days?)?$/,
  /^sat(?:urdays?)?$/,
];
const NAMED_DAY_RANGES = new Map([
  ['daily', 'sun-sat'],
  ['every day', 'sun-sat'],
  ['weekdays', 'mon-fri'],
  ['weekends', 'sat-sun'],
]);
const LIST_SEPARATOR_PATTERN = /[,;&/:]|\band\b/;
const SEASON_PREFIX_PATTERN = /^((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[^:]*):(.*)$/;
const TIMES_PATTERN = new RegExp(`(${TIME_RANGE_SOURCE}|closed)`);
const LEADING_CLOSED_PATTERN = /(^|;|(?<=[\d.m]),) ?closed:? (?:on )?([^;\d]+)(?=;|$)/g;
const HOURS_EXAMPLE = 'Tue-Sat 10:00-17:00; Sun 12:00-17:00';

function splitList(text) {
  return text
    .replaceAll('.', '')
    .split(LIST_SEPARATOR_PATTERN)
    .map((item) => item.trim())
    .filter(Boolean);
}

function parseDayRange(text) {
  const weekdays = (NAMED_DAY_RANGES.get(text) ?? text)
    .split('-')
    .map((name) => WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(name)));
  if (weekdays.length > 2 || weekdays.includes(-1)) {
    throw new CellError(`"${text}" is not a day or a range of days. Write Mon, Wed-Sun or Daily.`);
  }
  const dayCount = ((weekdays.at(-1) - weekdays[0] + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (weekdays[0] + offset) % DAYS_PER_WEEK);
}

/** Converts text such as `Mon, Wed-Fri` to ascending weekday numbers; 0 is Sunday. */
export function parseWeekdays(text) {
  const weekdays = splitList(normalizeRanges(text).toLowerCase()).flatMap(parseDayRange);
  return [...new Set(weekdays)].sort();
}

// A time range without days, as in "Tue 10:00-12:00, 13:00-17:00", uses the preceding days.
function parseClauses(text) {
  const parts = text.replace(LEADING_CLOSED_PATTERN, '$1 $2 closed').split(TIMES_PATTERN);
  const remainder = splitList(parts.pop());
  if (remainder.length > 0) {
    throw new CellError(`"${remainder.join(' ')}" has no time range. Write ${HOURS_EXAMPLE}.`);
  }
  const clauses = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [daysText, timesText] = parts.slice(index, index + 2);
    const listedWeekdays = parseWeekdays(daysText);
    const weekdays = listedWeekdays.length > 0 ? listedWeekdays : clauses.at(-1)?.weekdays;
    if (!weekdays) throw new CellError(`"${timesText}" has no days. Write ${HOURS_EXAMPLE}.`);
    clauses.push({ weekdays, times: timesText === 'closed' ? null : parseTimeRange(timesText) });
  }
  return clauses;
}

function overlapsPreviousWindow(window, index, windows) {
  const previous = windows[index - 1];
  if (previous?.weekday !== window.weekday) return false;
  return window.open < previous.close || previous.close < previous.open;
}

function parseWeek(text) {
  const clauses = parseClauses(text.trim());
  const closedWeekdays = clauses.filter(({ times }) => !times).flatMap(({ weekdays }) => weekdays);
  const windows = clauses
    .flatMap(({ weekdays, times }) => weekdays.map((weekday) => ({ weekday, ...times })))
    .filter(({ weekday }) => !closedWeekdays.includes(weekday))
    .sort(
      (first, second) => first.weekday - second.weekday || first.open.localeCompare(second.open),
    );
  if (windows.length === 0) throw new CellError('A week has no opening times. Remove it.');
  const overlap = windows.find(overlapsPreviousWindow);
  if (overlap) {
    throw new CellError(
      `${overlap.open}-${overlap.close} overlaps other times on the same day. List the day once.`,
    );
  }
  return windows;
}

function parseGroup(text) {
  const [, seasonText, weekText] = SEASON_PREFIX_PATTERN.exec(text) ?? [];
  if (!seasonText) return { windows: parseWeek(text) };
  const season = findMonthDayRange(seasonText.trim());
  if (!season) throw new CellError(`"${seasonText}" is not a season. Write May 1-Oct 31.`);
  return { season, windows: parseWeek(weekText).map((window) => ({ ...window, season })) };
}

function checkSeasons(seasons) {
  if (seasons.length === 1) return;
  if (seasons.includes(undefined)) {
    throw new CellError('Start every "|" group with a season, such as "May 1-Oct 31:".');
  }
  const overlap = seasons.find((season) =>
    seasons.some((other) => other !== season && isInMonthDayRange(season.start, other)),
  );
  if (overlap) throw new CellError(`Two seasons include ${overlap.start}. Shorten one of them.`);
}

/** Converts an `hours` cell to `{ weekday, open, close, season? }[]`. */
export function parseHours(text) {
  const groups = normalizeRanges(text)
    .toLowerCase()
    .split(/[; ]*\|[; ]*/)
    .map(parseGroup);
  checkSeasons(groups.map(({ season }) => season));
  return groups.flatMap(({ windows }) => windows);
}
