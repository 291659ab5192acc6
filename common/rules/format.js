import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { KM_PER_MILE } from './geometry.js';

const numberFormat = new Intl.NumberFormat('en-US');

export function convertKmToUnits(distanceKm, units) {
  return units === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
}

/** Returns "0.4 mi" or "1,250 km"; with `isApproximate`, a whole number such as "about 3 mi". */
export function formatDistance(distanceKm, units, { isApproximate = false } = {}) {
  const distance = convertKmToUnits(distanceKm, units);
  if (!isApproximate && distance < 9.95) return `${distance.toFixed(1)} ${units}`;
  const wholeDistance = numberFormat.format(Math.max(1, Math.round(distance)));
  return `${isApproximate ? 'about ' : ''}${wholeDistance} ${units}`;
}

/** Converts a 24-hour `HH:MM` time to "5 PM" or "9:30 AM". */
export function formatClockTime(time) {
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText) % 24;
  const minuteSuffix = minuteText === '00' ? '' : `:${minuteText}`;
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats an ISO date, or an ISO timestamp in the device's time zone, as "Sep 30, 2027". */
export function formatDate(isoText, pattern = 'MMM d, yyyy') {
  return format(parseISO(isoText), pattern);
}

/** Returns "1 museum" or "2,400 museums". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${numberFormat.format(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
