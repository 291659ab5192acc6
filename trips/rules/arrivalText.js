import { getZonedDateTime } from '../../common/rules/calendar.js';
import { formatClockTime, formatDate } from '../../common/rules/format.js';
import { describeOpenStatus } from '../../museums/rules/hoursText.js';
import { isStopLikelyClosed } from './arrival.js';
import { formatDateTime, formatRelativeTime, getDeviceDateTime } from './tripText.js';

const STOP_TONES = { closed: 'negative', byAppointment: 'warning' };
const NEAR_CLOSING_STATUS_TEXT = {
  label: 'Near closing',
  detail: ' when you arrive',
  tone: 'warning',
};

function isInOtherTimeZone({ arrivalAt, localArrival }) {
  return getDeviceDateTime(arrivalAt).time !== localArrival.time;
}

function getTimeZoneSuffix(entry) {
  return isInOtherTimeZone(entry) ? ' local time' : '';
}

function isStatusKnown({ status }) {
  return status !== 'unknown' && status !== 'holiday';
}

/** Returns `{ label, detail, tone }` for `OpenStatusLine`, such as "Open when you arrive". */
export function describeArrivalStatus({ openStatus, isNearClosing, item }) {
  if (isNearClosing && openStatus.status === 'open') return NEAR_CLOSING_STATUS_TEXT;

  const { label, tone } = describeOpenStatus(openStatus);
  const isClosed = openStatus.status === 'closed';
  const verb = isClosed && !item ? 'pass' : 'arrive';
  return {
    label: isClosed && openStatus.isStale ? 'Usually closed' : label,
    detail: isStatusKnown(openStatus) ? ` when you ${verb}` : '',
    tone: (item && STOP_TONES[openStatus.status]) ?? tone,
  };
}

/** Extends `describeArrivalStatus` with the time: "Open when you arrive, about 11:10 AM". */
export function describeArrival(entry, departureDate) {
  const statusText = describeArrivalStatus(entry);
  const prefix = isStatusKnown(entry.openStatus) ? `${statusText.detail},` : ' · arrive';
  const time = formatRelativeTime(entry.localArrival, departureDate);
  return { ...statusText, detail: `${prefix} about ${time}${getTimeZoneSuffix(entry)}` };
}

function describeClosing({ item, closesDuringVisit, openStatus: { status, closesAt, isStale } }) {
  const verb = isStale || status === 'holiday' ? 'Usually closes' : 'Closes';
  const suffix = item && closesDuringVisit ? ', before your visit ends' : '';
  return `${verb} at ${formatClockTime(closesAt.time)}${suffix}`;
}

function describeExpiringCard({ expiry, program }) {
  const cardName = program ? `${program} card` : 'card';
  return `Your ${cardName} expires ${formatDate(expiry, 'MMM d')}, before you arrive`;
}

/** Returns the sentences, possibly none, that qualify the status or coverage of `entry`. */
export function getArrivalNotes(entry) {
  const { opensAt, isStale } = entry.openStatus;
  return [
    (entry.isNearClosing || entry.closesDuringVisit) && describeClosing(entry),
    opensAt?.dayOffset === 0 &&
      `${isStale ? 'Usually opens' : 'Opens'} at ${formatClockTime(opensAt.time)}`,
    isStopLikelyClosed(entry) && 'Most museums are closed at this time',
    entry.expiringCard && describeExpiringCard(entry.expiringCard),
  ].filter(Boolean);
}

/** Returns "Sat, Jan 9 · 11:10 AM – 12:40 PM" in the museum's time zone. */
export function formatVisitPeriod(stop) {
  const { time: endTime } = getZonedDateTime(stop.visitEndAt, stop.museum.timeZone);
  const period = `${formatDateTime(stop.localArrival)} – ${formatClockTime(endTime)}`;
  return period + getTimeZoneSuffix(stop);
}

function formatDeviceTime(instant, entries) {
  const crossesTimeZones = [entries[0], entries.at(-1)].filter(Boolean).some(isInOtherTimeZone);
  return formatDateTime(getDeviceDateTime(instant)) + (crossesTimeZones ? ' your time' : '');
}

/** Formats the departure of a trip plan in the device's time zone, in which it was chosen. */
export function formatStartTime({ departureDate, entries }) {
  return formatDeviceTime(departureDate, entries);
}

/** Formats the arrival at a plan's `destination` in its time zone, or else in the device's. */
export function formatDestinationTime({ destination: { arrivalAt, timeZone }, entries }) {
  if (!timeZone) return formatDeviceTime(arrivalAt, entries);
  const localArrival = getZonedDateTime(arrivalAt, timeZone);
  return formatDateTime(localArrival) + getTimeZoneSuffix({ arrivalAt, localArrival });
}
