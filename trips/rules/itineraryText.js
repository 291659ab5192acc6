import { formatClockTime, formatCount } from '../../common/rules/format.js';
import { CONFIRM_NOTICE } from '../../common/rules/notices.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';
import { formatAddress } from '../../museums/rules/museumText.js';
import {
  describeArrivalStatus,
  formatDestinationTime,
  formatStartTime,
  formatVisitPeriod,
  getArrivalNotes,
} from './arrivalText.js';
import { MORNING_DEPARTURE_TIME } from './schedule.js';
import { getTotalDrive } from './tripPlan.js';
import { formatDrive, formatTripTitle } from './tripText.js';

export const OVERNIGHT_LABEL = `Stay the night, leave at ${formatClockTime(MORNING_DEPARTURE_TIME)}`;
export const ESTIMATE_NOTICE = `Times are estimates that allow for parking, but not for traffic or breaks. ${CONFIRM_NOTICE}`;

/** Returns "2 stops · 301 mi · 5 h of driving". */
export function formatItinerarySummary(plan, units) {
  const drive = formatDrive(getTotalDrive(plan), units);
  return `${formatCount(plan.stops.length, 'stop')} · ${drive} of driving`;
}

function formatStop(stop, index) {
  const { museum, item, coverageStatus } = stop;
  const { label, detail } = describeArrivalStatus(stop);
  return [
    `${index + 1}. ${museum.name}`,
    formatAddress(museum),
    formatVisitPeriod(stop),
    `${label}${detail} · ${COVERAGE_BADGES[coverageStatus].label}`,
    ...getArrivalNotes(stop),
    item.isOvernight && OVERNIGHT_LABEL,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns the `{ title, message }` of `shareText` for a trip and its `createTripPlan` result. */
export function formatItinerary({ trip, plan, units }) {
  const { stops, destination } = plan;
  const title = formatTripTitle(trip);
  const paragraphs = [
    `${title}\n${formatItinerarySummary(plan, units)}`,
    `Start: ${trip.startLabel}\n${formatStartTime(plan)}`,
    ...stops.map(formatStop),
    destination && `Arrive: ${trip.endLabel}\n${formatDestinationTime(plan)}`,
    `Planned with Rotunda. ${ESTIMATE_NOTICE}`,
  ];
  return { title, message: paragraphs.filter(Boolean).join('\n\n') };
}
