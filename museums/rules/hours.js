import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { DAYS_PER_WEEK, getDeviceDate, getZonedDateTime } from '../../common/rules/calendar.js';
import { compareText } from '../../common/rules/sorting.js';
import { HOLIDAYS_BY_AREA, UNIVERSAL_HOLIDAYS } from '../../data/holidays.js';

const STALE_HOURS_AGE_MONTHS = 18;
const NO_WINDOWS = [];

// Every museum in a list shares the same few local dates, so each week is computed once.
const weeksByStartDate = new Map();

function createDay(startDate, dayOffset) {
  const dayStart = addDays(parseISO(startDate), dayOffset);
  const date = getDeviceDate(dayStart);
  return {
    date,
    dayOffset,
    weekday: dayStart.getDay(),
    monthDay: date.slice(5),
    isUniversalHoliday: UNIVERSAL_HOLIDAYS.includes(date),
    holidayAreas: Object.keys(HOLIDAYS_BY_AREA).filter((area) =>
      HOLIDAYS_BY_AREA[area].includes(date),
    ),
  };
}

function getWeek(startDate) {
  if (!weeksByStartDate.has(startDate)) {
    weeksByStartDate.set(startDate, {
      yesterday: createDay(startDate, -1),
      days: Array.from({ length: DAYS_PER_WEEK }, (_, offset) => createDay(startDate, offset)),
      staleCutoffDate: getDeviceDate(subMonths(parseISO(startDate), STALE_HOURS_AGE_MONTHS)),
    });
  }
  return weeksByStartDate.get(startDate);
}

function isHoliday({ country, region }, day) {
  if (day.isUniversalHoliday) return true;
  return day.holidayAreas.some((area) => area === country || area === `${country}-${region}`);
}

function isInSeason({ season }, { monthDay }) {
  if (!season) return true;
  if (season.start <= season.end) return season.start <= monthDay && monthDay <= season.end;
  return season.start <= monthDay || monthDay <= season.end;
}

function isOvernight({ open, close }) {
  return close < open;
}

function isClosingLater(hoursWindow, otherWindow) {
  if (isOvernight(hoursWindow) !== isOvernight(otherWindow)) return isOvernight(hoursWindow);
  return hoursWindow.close > otherWindow.close;
}

/** Sorts one day's `windows` and joins those that touch or overlap, such as an added evening. */
function mergeWindows(windows) {
  const mergedWindows = [];
  for (const hoursWindow of windows.sort((first, second) => compareText(first.open, second.open))) {
    const lastWindow = mergedWindows.at(-1);
    if (!lastWindow || (lastWindow.close < hoursWindow.open && !isOvernight(lastWindow))) {
      mergedWindows.push({ ...hoursWindow });
    } else if (isClosingLater(hoursWindow, lastWindow)) {
      lastWindow.close = hoursWindow.close;
    }
  }
  return mergedWindows;
}

function getDaySchedule(museum, day) {
  const closure = museum.closures.find(({ date }) => date === day.date);
  if (closure) return { status: 'closed', windows: NO_WINDOWS, closure };

  const windows = museum.hours.filter(
    (hoursWindow) => hoursWindow.weekday === day.weekday && isInSeason(hoursWindow, day),
  );
  if (windows.length > 1) return { status: 'open', windows: mergeWindows(windows) };
  if (windows.length === 1) return { status: 'open', windows };

  const isDayListed =
    museum.hours.length > 0
      ? museum.hours.some((hoursWindow) => isInSeason(hoursWindow, day))
      : museum.appointmentOnly.length > 0;
  if (!isDayListed) return { status: 'unknown', windows };

  const isByAppointment = museum.appointmentOnly.some(({ weekday }) => weekday === day.weekday);
  return { status: isByAppointment ? 'byAppointment' : 'closed', windows };
}

function createTransition({ date, dayOffset, weekday }, time) {
  return { date, dayOffset, weekday, time };
}

/** A closure on the next day ends an overnight window at midnight. */
function getWindowEnd(museum, week, hoursWindow) {
  if (!isOvernight(hoursWindow)) return createTransition(week.days[0], hoursWindow.close);
  const tomorrow = week.days[1];
  const { closure } = getDaySchedule(museum, tomorrow);
  return createTransition(tomorrow, closure ? '00:00' : hoursWindow.close);
}

/** Returns the end of the window that contains `time` today, or undefined if none does. */
function findClosingTime(museum, week, todaySchedule, time) {
  if (todaySchedule.closure) return undefined;

  const currentWindow = todaySchedule.windows.find(
    (hoursWindow) =>
      hoursWindow.open <= time && (time < hoursWindow.close || isOvernight(hoursWindow)),
  );
  if (currentWindow) return getWindowEnd(museum, week, currentWindow);
  if (!museum.hours.some(isOvernight)) return undefined;

  const overnightWindow = getDaySchedule(museum, week.yesterday).windows.find(
    (hoursWindow) => isOvernight(hoursWindow) && time < hoursWindow.close,
  );
  return overnightWindow && createTransition(week.days[0], overnightWindow.close);
}

/** Returns the next opening this week, or undefined if a holiday or unlisted day makes it unsure. */
function findOpeningTime(museum, week, todaySchedule, time) {
  for (const day of week.days) {
    const isToday = day.dayOffset === 0;
    const schedule = isToday ? todaySchedule : getDaySchedule(museum, day);
    if (schedule.status === 'unknown') return undefined;

    const nextWindow = schedule.windows.find(({ open }) => !isToday || time < open);
    if (!nextWindow) continue;
    return isHoliday(museum, day) ? undefined : createTransition(day, nextWindow.open);
  }
  return undefined;
}

/**
 * Returns `{ status, closesAt?, opensAt?, isStale? }` at the `Date` `now`. `status` is `open`,
 * `closed`, `byAppointment`, `holiday` or `unknown`. `closesAt` and `opensAt` are
 * `{ date, time, weekday, dayOffset }` in the museum's time zone.
 */
export function getOpenStatus(museum, now) {
  const { date, time } = getZonedDateTime(now, museum.timeZone);
  const week = getWeek(date);
  const today = week.days[0];
  const schedule = getDaySchedule(museum, today);
  const isStale = (museum.hoursUpdatedAt ?? museum.updatedAt) < week.staleCutoffDate;

  const closesAt = findClosingTime(museum, week, schedule, time);
  if (closesAt) return { status: isHoliday(museum, today) ? 'holiday' : 'open', closesAt, isStale };
  if (schedule.status === 'unknown') return { status: 'unknown' };

  return {
    status: schedule.status === 'byAppointment' ? 'byAppointment' : 'closed',
    opensAt: findOpeningTime(museum, week, schedule, time),
    isStale,
  };
}

/** True if `getOpenStatus` gives `open` or `holiday`. It skips the search for the next opening. */
export function isWithinOpeningHours(museum, now) {
  if (museum.hours.length === 0) return false;
  const { date, time } = getZonedDateTime(now, museum.timeZone);
  const week = getWeek(date);
  return findClosingTime(museum, week, getDaySchedule(museum, week.days[0]), time) !== undefined;
}

/**
 * Returns the 7 days from the museum's local today, each as
 * `{ date, dayOffset, weekday, status, windows, isHoliday, closure? }`.
 */
export function getWeekSchedule(museum, now) {
  return getWeek(getZonedDateTime(now, museum.timeZone).date).days.map((day) => ({
    date: day.date,
    dayOffset: day.dayOffset,
    weekday: day.weekday,
    isHoliday: isHoliday(museum, day),
    ...getDaySchedule(museum, day),
  }));
}
