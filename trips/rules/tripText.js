import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DAYS_PER_WEEK, getDeviceDate } from '../../common/rules/calendar.js';
import {
  convertKmToUnits,
  formatClockTime,
  formatDate,
  formatDistance,
} from '../../common/rules/format.js';
import { hasCityPrecision, METERS_PER_KM } from '../../common/rules/geometry.js';

const ON_ROUTE_RADIUS_KM = 0.15;

/** Returns "45 min", "2 h" or "4 h 40 min". */
export function formatDuration(durationMinutes) {
  const totalMinutes = Math.max(1, Math.round(durationMinutes));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Returns "293 mi · 4 h 40 min". */
export function formatDrive({ distanceKm, minutes }, units) {
  return `${formatDistance(distanceKm, units)} · ${formatDuration(minutes)}`;
}

export function formatWholeDistance(distanceKm, units) {
  return `${Math.round(convertKmToUnits(distanceKm, units))} ${units}`;
}

export function formatTripTitle({ startLabel, endLabel }) {
  return `${startLabel} to ${endLabel}`;
}

function formatOffRouteDistance({ museum, offRouteKm }, units) {
  if (hasCityPrecision(museum)) {
    return `${formatDistance(offRouteKm, units, { isApproximate: true })} off route`;
  }
  if (offRouteKm < ON_ROUTE_RADIUS_KM) return 'on the route';
  const formatOffset =
    convertKmToUnits(offRouteKm, units) < 1 ? formatDistance : formatWholeDistance;
  return `${formatOffset(offRouteKm, units)} off route`;
}

/** Returns "Joliet · mile 41 · 5 mi off route". */
export function formatRoutePosition(entry, units) {
  const marker = `${units === 'mi' ? 'mile' : 'km'} ${Math.round(convertKmToUnits(entry.roadKm, units))}`;
  return [entry.museum.city, marker, formatOffRouteDistance(entry, units)].join(' · ');
}

/** Returns "9 AM" on the day of `referenceDate`, "Sat 9 AM" within a week, or "Feb 3, 9 AM". */
export function formatRelativeTime({ date, time }, referenceDate) {
  const dayCount = differenceInCalendarDays(parseISO(date), referenceDate);
  if (dayCount === 0) return formatClockTime(time);
  const day = formatDate(date, dayCount < DAYS_PER_WEEK ? 'EEE' : 'MMM d,');
  return `${day} ${formatClockTime(time)}`;
}

/** Returns "Sat, Jan 9 · 9 AM". */
export function formatDateTime({ date, time }) {
  return `${formatDate(date, 'EEE, MMM d')} · ${formatClockTime(time)}`;
}

/** Returns `{ date, time }` for the `Date` `instant` in the device's time zone. */
export function getDeviceDateTime(instant) {
  return { date: getDeviceDate(instant), time: format(instant, 'HH:mm') };
}

/** Returns "Today 3 PM" or "Sat 9 AM", or "Left 9 AM" for a `departureDate` before `now`. */
export function formatDeparture(departureDate, now) {
  const time = formatRelativeTime(getDeviceDateTime(departureDate), now);
  if (departureDate < now) return `Left ${time}`;
  return getDeviceDate(departureDate) === getDeviceDate(now) ? `Today ${time}` : time;
}

export function formatRouteSummary({ distanceM, durationS }, units) {
  return formatDrive({ distanceKm: distanceM / METERS_PER_KM, minutes: durationS / 60 }, units);
}
