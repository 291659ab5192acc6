import { format } from 'date-fns-tz/format';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { formatISO } from 'date-fns/formatISO';
import { memoizeByReference } from './memoize.js';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
/** The reference year of an `MM-DD` date, in which February 29 is valid. */
export const LEAP_YEAR = 2024;
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Converts a 24-hour `HH:MM` `time` to minutes since midnight. */
export function getMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Returns the `YYYY-MM-DD` date of a `Date` in the device's time zone. */
export const getDeviceDate = memoizeByReference((instant) =>
  formatISO(instant, { representation: 'date' }),
);

// A conversion calls Intl, which is slow on Hermes; all rows of a list share one per time zone.
const lastConversionByTimeZone = new Map();

/** Returns `{ date: 'YYYY-MM-DD', time: 'HH:MM' }` for the `Date` `instant` in `timeZone`. */
export function getZonedDateTime(instant, timeZone) {
  const timestamp = instant.getTime();
  const lastConversion = lastConversionByTimeZone.get(timeZone);
  if (lastConversion?.timestamp === timestamp) return lastConversion.dateTime;

  // `toZonedTime`, and `getTimezoneOffset` with an IANA name, go through the device's local time and
  // are an hour off near DST transitions. The `xxx` token reads the offset at the instant itself.
  const offsetMs = getTimezoneOffset(format(instant, 'xxx', { timeZone }));
  const isoText = new Date(timestamp + offsetMs).toISOString();
  const dateTime = { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
  lastConversionByTimeZone.set(timeZone, { timestamp, dateTime });
  return dateTime;
}
