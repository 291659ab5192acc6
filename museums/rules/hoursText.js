import { WEEKDAY_NAMES } from '../../common/rules/calendar.js';
import { formatClockTime } from '../../common/rules/format.js';

const STATUS_LABELS = {
  open: 'Open',
  closed: 'Closed',
  byAppointment: 'By appointment',
  holiday: 'Holiday hours may differ',
  unknown: 'Hours not listed',
};

function formatOpeningTime({ dayOffset, weekday, time }) {
  const dayPrefix = dayOffset === 0 ? '' : `${WEEKDAY_NAMES[weekday].slice(0, 3)} `;
  return `${dayPrefix}${formatClockTime(time)}`;
}

/**
 * Returns `{ label, detail, tone }` for a result of `getOpenStatus`. `label + detail` is the whole
 * phrase, such as "Open until 5 PM", and `tone` is a key of the theme's `tones`.
 */
export function describeOpenStatus({ status, closesAt, opensAt, isStale }) {
  const label = STATUS_LABELS[status];
  if (status === 'open') {
    const detail = ` until ${formatClockTime(closesAt.time)}`;
    if (isStale) return { label: 'Usually open', detail, tone: 'warning' };
    return { label, detail, tone: 'positive' };
  }
  if (status === 'closed' && opensAt) {
    const verb = isStale ? 'usually opens' : 'opens';
    return { label, detail: `, ${verb} ${formatOpeningTime(opensAt)}`, tone: 'neutral' };
  }
  return { label, detail: '', tone: status === 'holiday' ? 'warning' : 'neutral' };
}

/** Returns the hours of one day of `getWeekSchedule`, such as "10 AM – 5 PM" or "Closed". */
export function describeDaySchedule({ status, windows }) {
  if (status !== 'open') return STATUS_LABELS[status];
  return windows
    .map(({ open, close }) => `${formatClockTime(open)} – ${formatClockTime(close)}`)
    .join(', ');
}
