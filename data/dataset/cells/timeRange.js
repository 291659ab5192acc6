import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../common/rules/calendar.js';
import { CellError } from '../errors.js';

const TIME_SOURCE = String.raw`(?:noon|midnight|\d{1,2}(?:[:.]\d{2})?(?: ?[ap]\.?m\b\.?)?)`;
export const TIME_RANGE_SOURCE = `${TIME_SOURCE}-${TIME_SOURCE}`;

const TIME_PATTERN = /^(?<hour>\d+)(?:[:.](?<minute>\d+))? ?(?<meridiem>[ap])?/;
const NAMED_TIMES = { noon: '12pm', midnight: '24:00' };
const EARLIEST_OPENING_HOUR = 5;
const EARLIEST_AMBIGUOUS_OPENING_HOUR = 7;

function parseTime(text) {
  const { groups } = TIME_PATTERN.exec(NAMED_TIMES[text] ?? text);
  const hour = Number(groups.hour);
  const minute = Number(groups.minute ?? 0);
  const isHourValid = groups.meridiem
    ? hour >= 1 && hour <= 12
    : hour * MINUTES_PER_HOUR + minute <= MINUTES_PER_DAY;
  if (!isHourValid || minute >= MINUTES_PER_HOUR) {
    throw new CellError(`"${text}" is not a time of day. Write a time such as 17:00 or 5pm.`);
  }
  return { hour, minute, meridiem: groups.meridiem, isPadded: /^\d\d[:.]\d\d$/.test(text) };
}

function getMinutes({ hour, minute, meridiem }) {
  const afternoonHours = meridiem === 'p' ? 12 : 0;
  return (meridiem ? (hour % 12) + afternoonHours : hour) * MINUTES_PER_HOUR + minute;
}

function isUnambiguous({ hour, meridiem }) {
  return meridiem !== undefined || hour === 0 || hour > 12;
}

// "1-5pm" opens in the afternoon and "10-5pm" in the morning; "8-9pm" could be either.
function inferOpeningMinutes(open, close) {
  const sharedMeridiemMinutes = getMinutes({ ...open, meridiem: close.meridiem });
  const isBeforeClose = sharedMeridiemMinutes < getMinutes(close);
  if (close.meridiem === 'a') return isBeforeClose ? sharedMeridiemMinutes : undefined;
  if (!isBeforeClose) return getMinutes({ ...open, meridiem: 'a' });
  return open.hour % 12 < EARLIEST_AMBIGUOUS_OPENING_HOUR ? sharedMeridiemMinutes : undefined;
}

// A closing hour from 1 to 12 is 24-hour time only in "09:00-12:00" and "20:00-01:00" forms.
function isClosingTimeCertain(open, close) {
  if (isUnambiguous(close)) return true;
  if (!open.isPadded || !close.isPadded) return false;
  if (open.hour > 12) return close.hour < EARLIEST_OPENING_HOUR;
  return open.hour >= EARLIEST_OPENING_HOUR && getMinutes(open) < getMinutes(close);
}

function formatMinutes(minutes) {
  return [Math.floor(minutes / MINUTES_PER_HOUR) % 24, minutes % MINUTES_PER_HOUR]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

function createWindow(text, openMinutes, closeMinutes) {
  if (closeMinutes - openMinutes === MINUTES_PER_DAY) return { open: '00:00', close: '23:59' };
  const window = { open: formatMinutes(openMinutes), close: formatMinutes(closeMinutes) };
  const isReversed =
    closeMinutes < openMinutes && closeMinutes >= EARLIEST_OPENING_HOUR * MINUTES_PER_HOUR;
  if (isReversed || window.open === window.close) {
    throw new CellError(`"${text}" does not close after it opens. Correct one of the times.`);
  }
  return window;
}

/** Converts lowercase text that matches TIME_RANGE_SOURCE to `{ open, close }` in `HH:MM`. */
export function parseTimeRange(text) {
  const [open, close] = text.split('-').map(parseTime);
  const openMinutes =
    close.meridiem && !isUnambiguous(open) ? inferOpeningMinutes(open, close) : getMinutes(open);
  if (openMinutes === undefined || !isClosingTimeCertain(open, close)) {
    throw new CellError(`"${text}" is ambiguous. Write times such as 10:00-17:00 or 10am-5pm.`);
  }
  return createWindow(text, openMinutes, getMinutes(close));
}
