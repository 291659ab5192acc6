import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getDeviceDate } from '../../common/rules/calendar.js';
import { formatDate } from '../../common/rules/format.js';
import { isMembershipExpired } from './coverage.js';

const EXPIRY_WARNING_DAYS = 30;
const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

/** Returns "Expired on …" or "Expires in 12 days", or undefined if expiry is not close. */
export function describeExpiryWarning(membership, now) {
  if (isMembershipExpired(membership, now)) return `Expired on ${formatDate(membership.expiry)}`;
  const remainingDays = differenceInCalendarDays(parseISO(membership.expiry), now);
  if (remainingDays > EXPIRY_WARNING_DAYS) return undefined;
  return `Expires ${RELATIVE_DAY_NAMES[remainingDays] ?? `in ${remainingDays} days`}`;
}

/** Returns the ISO date a year after `expiry`, or a year from `now` if that date has passed too. */
export function proposeRenewalExpiry(expiry, now) {
  const renewedExpiry = getDeviceDate(addYears(parseISO(expiry), 1));
  return renewedExpiry > getDeviceDate(now) ? renewedExpiry : getDeviceDate(addYears(now, 1));
}

/** Returns the earliest valid expiry: the creation date, which is today for a new membership. */
export function getMinimumExpiry(membership, now) {
  if (!membership) return getDeviceDate(now);
  const creationDate = getDeviceDate(parseISO(membership.createdAt));
  // A change of time zone can move the creation date past an expiry that was valid when saved.
  return membership.expiry < creationDate ? membership.expiry : creationDate;
}

/** Returns the membership with `preferredId`, or else the first unexpired one, or else the first. */
export function selectMembership(memberships, preferredId, now) {
  return (
    memberships.find(({ id }) => id === preferredId) ??
    memberships.find((membership) => !isMembershipExpired(membership, now)) ??
    memberships[0]
  );
}
