import { getMinuteOfDay, getZonedDateTime, MINUTES_PER_DAY } from '../../common/rules/calendar.js';
import {
  getCoverage,
  isCoveredStatus,
  isMembershipExpired,
} from '../../memberships/rules/coverage.js';
import { getOpenStatus } from '../../museums/rules/hours.js';
import { DEFAULT_VISIT_MINUTES } from './tripSchema.js';

// Last admission is commonly 30 minutes before closing, and traffic and breaks lengthen a leg.
const LAST_ADMISSION_MINUTES = 30;
const LEG_DELAY_FRACTION = 0.1;
const TYPICAL_HOURS = { open: '09:00', close: '17:00' };

function convertToMinutes({ time, dayOffset = 0 }) {
  return dayOffset * MINUTES_PER_DAY + getMinuteOfDay(time);
}

function getMinutesUntilClosing({ closesAt }, localArrival) {
  return closesAt ? convertToMinutes(closesAt) - convertToMinutes(localArrival) : Infinity;
}

/** Returns `{ expiry, program? }` of the last card that covers `museum` now but not on arrival. */
function findExpiringCard({ museum, arrivalAt }, { memberships, residence, now }) {
  let expiringCard;
  for (const membership of memberships) {
    if (!isMembershipExpired(membership, arrivalAt)) continue;
    const { status, program } = getCoverage({ museum, memberships: [membership], residence, now });
    const isLatest = !expiringCard || membership.expiry > expiringCard.expiry;
    if (isCoveredStatus(status) && isLatest) expiringCard = { expiry: membership.expiry, program };
  }
  return expiringCard;
}

/**
 * Adds to an entry of `scheduleTrip` what applies at its `arrivalAt`: `localArrival`, `openStatus`,
 * `isNearClosing`, `closesDuringVisit`, `coverageStatus`, and `expiringCard` if the museum is
 * covered now but not then.
 */
export function evaluateArrival(entry, coverageContext) {
  const { museum, leg, arrivalAt, item } = entry;
  const { memberships, residence } = coverageContext;
  const localArrival = getZonedDateTime(arrivalAt, museum.timeZone);
  const openStatus = getOpenStatus(museum, arrivalAt);
  const minutesUntilClosing = getMinutesUntilClosing(openStatus, localArrival);
  const { status } = getCoverage({ museum, memberships, residence, now: arrivalAt });

  return {
    ...entry,
    localArrival,
    openStatus,
    isNearClosing: minutesUntilClosing <= LAST_ADMISSION_MINUTES + leg.minutes * LEG_DELAY_FRACTION,
    closesDuringVisit: minutesUntilClosing < (item?.visitMinutes ?? DEFAULT_VISIT_MINUTES),
    coverageStatus: status,
    expiringCard: isCoveredStatus(status) ? undefined : findExpiringCard(entry, coverageContext),
  };
}

/** True for a stop that has no listed hours and is reached outside `TYPICAL_HOURS`. */
export function isStopLikelyClosed({ item, openStatus, localArrival: { time } }) {
  if (!item || openStatus.status !== 'unknown') return false;
  return time < TYPICAL_HOURS.open || time >= TYPICAL_HOURS.close;
}

/** True if the time of `stop` conflicts with the museum's hours or the card's expiry. */
export function hasScheduleConflict(stop) {
  const { openStatus, isNearClosing, closesDuringVisit, expiringCard } = stop;
  if (openStatus.status === 'closed' || openStatus.status === 'byAppointment') return true;
  return isStopLikelyClosed(stop) || isNearClosing || closesDuringVisit || Boolean(expiringCard);
}
