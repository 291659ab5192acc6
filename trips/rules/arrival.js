import { getZonedDateTime } from '../../common/rules/calendar.js';
import { getCoverage, isMembershipExpired } from '../../memberships/rules/coverage.js';
import { getOpenStatus } from '../../museums/rules/hours.js';
import { DEFAULT_VISIT_MINUTES } from './tripSchema.js';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

function convertToMinutes({ time, dayOffset = 0 }) {
  const [hour, minute] = time.split(':');
  return dayOffset * MINUTES_PER_DAY + Number(hour) * MINUTES_PER_HOUR + Number(minute);
}

/** Returns the last expiry date among the cards that apply to `museum` and are valid at `now`. */
function findUpcomingExpiry(museum, { memberships, residence, now }) {
  return memberships
    .filter(
      (membership) =>
        !isMembershipExpired(membership, now) &&
        getCoverage({ museum, memberships: [membership], residence, now }).status !== 'notCovered',
    )
    .map(({ expiry }) => expiry)
    .sort()
    .pop();
}

/**
 * Adds to an entry of `scheduleTrip` what applies at its `arrivalAt`: `localArrival`, `openStatus`,
 * `closesDuringVisit`, `coverageStatus`, and `upcomingExpiry` if a valid card expires before then.
 */
export function evaluateArrival(entry, coverageContext) {
  const { museum, arrivalAt, item } = entry;
  const { memberships, residence } = coverageContext;
  const localArrival = getZonedDateTime(arrivalAt, museum.timeZone);
  const openStatus = getOpenStatus(museum, arrivalAt);
  const visitEndMinutes =
    convertToMinutes(localArrival) + (item?.visitMinutes ?? DEFAULT_VISIT_MINUTES);
  const { status } = getCoverage({ museum, memberships, residence, now: arrivalAt });

  return {
    ...entry,
    localArrival,
    openStatus,
    closesDuringVisit:
      openStatus.closesAt !== undefined && convertToMinutes(openStatus.closesAt) < visitEndMinutes,
    coverageStatus: status,
    upcomingExpiry: status === 'expired' ? findUpcomingExpiry(museum, coverageContext) : undefined,
  };
}

/** True if the time of a stop conflicts with the museum's hours or the card's expiry. */
export function hasScheduleConflict({ openStatus, closesDuringVisit, upcomingExpiry }) {
  const isClosed = openStatus.status === 'closed' || openStatus.status === 'byAppointment';
  return isClosed || closesDuringVisit || upcomingExpiry !== undefined;
}
