import { addDays } from 'date-fns/addDays';
import { nextSaturday } from 'date-fns/nextSaturday';
import { parseISO } from 'date-fns/parseISO';
import { getDeviceDate } from '../../common/rules/calendar.js';
import { MORNING_DEPARTURE_TIME } from './schedule.js';

function getMorningDeparture(day) {
  return parseISO(`${getDeviceDate(day)}T${MORNING_DEPARTURE_TIME}`);
}

/** Returns `{ title, date }` for tomorrow morning and for the first Saturday morning after it. */
export function getDeparturePresets(now) {
  const tomorrow = addDays(now, 1);
  return [
    { title: 'Tomorrow morning', date: getMorningDeparture(tomorrow) },
    { title: 'Next Saturday', date: getMorningDeparture(nextSaturday(tomorrow)) },
  ];
}
