import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import {
  getMinuteOfDay,
  getZonedDateTime,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../common/rules/calendar.js';
import { REFRESH_INTERVAL_MS } from './widgetConfig.js';
import { createStaleWidgetModel, createWidgetModel, NO_LOCATION_MODEL } from './widgetModel.js';

// WidgetKit renders every entry in advance, in an extension that is limited to about 30 MB.
export const MAX_ENTRY_COUNT = 128;
const PERIODIC_DURATION_MS = 2 * MS_PER_DAY;
const TIMELINE_DURATION_MS = 7 * MS_PER_DAY;
// The date or the UTC offset can change at these local times. Stopping at each of them means that
// no step spans a daylight saving change, so minutes on the clock equal elapsed minutes.
const CLOCK_CHANGE_TIMES = ['01:00', '02:00', '03:00', '04:00', '24:00'];

function roundDownTimestamp(timestamp, intervalMs) {
  return timestamp - (timestamp % intervalMs);
}

/** Returns the museum's time zone and the sorted minutes of a day at which its status can change. */
function createSchedule({ timeZone, hours }) {
  const times = [...CLOCK_CHANGE_TIMES, ...hours.flatMap(({ open, close }) => [open, close])];
  return { timeZone, minutes: times.map(getMinuteOfDay).sort((first, second) => first - second) };
}

function getNextScheduleTimestamp({ timeZone, minutes }, date) {
  const currentMinute = getMinuteOfDay(getZonedDateTime(date, timeZone).time);
  const remainingMinutes = minutes.find((minute) => minute > currentMinute) - currentMinute;
  return roundDownTimestamp(date.getTime(), MS_PER_MINUTE) + remainingMinutes * MS_PER_MINUTE;
}

/** Returns the next instant at which a museum can open or close, or a card can expire. */
function getNextChangeTimestamp(schedules, date) {
  return Math.min(
    startOfDay(addDays(date, 1)).getTime(),
    ...schedules.map((schedule) => getNextScheduleTimestamp(schedule, date)),
  );
}

function hasSameRows(model, otherModel) {
  return model.rows.every(
    (row, index) => row.accessibilityLabel === otherModel.rows[index].accessibilityLabel,
  );
}

/**
 * Returns `{ date, model }[]` from the `Date` `now`: an entry every 30 minutes for two days, and one
 * at each change for a week or until `MAX_ENTRY_COUNT`. WidgetKit shows the last entry until the
 * app runs again, so that entry is the stale model.
 */
export function createWidgetTimeline(context, now) {
  if (!context) return [{ date: now, model: NO_LOCATION_MODEL }];

  const schedules = context.items.map(({ museum }) => createSchedule(museum));
  const entries = [{ date: now, model: createWidgetModel(context, now) }];
  let date = now;
  while (entries.length < MAX_ENTRY_COUNT && date - now < TIMELINE_DURATION_MS) {
    const refreshTimestamp =
      date - now < PERIODIC_DURATION_MS
        ? roundDownTimestamp(date.getTime(), REFRESH_INTERVAL_MS) + REFRESH_INTERVAL_MS
        : Infinity;
    date = new Date(Math.min(refreshTimestamp, getNextChangeTimestamp(schedules, date)));
    const model = createWidgetModel(context, date);
    if (date.getTime() === refreshTimestamp || !hasSameRows(model, entries.at(-1).model)) {
      entries.push({ date, model });
    }
  }
  const staleEntry = { date, model: createStaleWidgetModel(context) };
  return [...entries.filter((entry) => entry.date < date), staleEntry];
}
