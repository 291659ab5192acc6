import { format } from 'date-fns/format';
import { getZonedDateTime } from '../../common/rules/calendar.js';
import { convertKmToUnits, formatClockTime } from '../../common/rules/format.js';
import { getDistanceKm } from '../../common/rules/geometry.js';
import { describeOpenStatus } from './hoursText.js';
import {
  formatAddress,
  formatLocality,
  formatMuseumDistance,
  getOriginName,
} from './museumText.js';

const ORIGIN_NAMES = { homeMuseum: 'your home museum', residence: 'your own home' };

/** Returns the address and, given an `origin`, the distance from it. */
export function describeLocation(museum, origin, units) {
  const address = formatAddress(museum);
  if (!origin) return address;
  const distance = formatMuseumDistance(museum, getDistanceKm(origin, museum), units);
  const originName = getOriginName(origin);
  return `${address} · ${distance}${originName ? ` from ${originName}` : ''}`;
}

/** Returns a sentence if the museum's clock differs from the device's at `now`, else undefined. */
export function describeLocalTime(museum, now) {
  const { time } = getZonedDateTime(now, museum.timeZone);
  if (time === format(now, 'HH:mm')) return undefined;
  return `It's ${formatClockTime(time)} in ${museum.city}. Hours are in local time.`;
}

/** Returns the closure note or holiday warning of a day of `getWeekSchedule`, if it has one. */
export function getDayNote({ closure, isHoliday, status }) {
  if (closure) return closure.note ?? 'Special closure';
  const isVisitable = status === 'open' || status === 'byAppointment';
  return isHoliday && isVisitable ? describeOpenStatus({ status: 'holiday' }).label : undefined;
}

export function describeExclusion({ origins, radiusKm, isDiscretionary }, units) {
  const subject = origins.map((origin) => ORIGIN_NAMES[origin]).join(' or ');
  const radius = `${Math.round(convertKmToUnits(radiusKm, units))} ${units}`;
  const outcome = isDiscretionary ? 'May be refused' : 'Not offered';
  return `${outcome} if ${subject} is within ${radius}, in a straight line.`;
}

/** Returns the locality of a saved record's `museum`, which is undefined once it is delisted. */
export function describeListing(museum) {
  return museum ? formatLocality(museum) : 'No longer listed';
}
