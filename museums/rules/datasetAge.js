import { addMonths } from 'date-fns/addMonths';

const STALE_AFTER_MONTHS = 6;
// Without this, a backend with no newer dataset would leave a prompt that no update can clear.
const RECHECK_AFTER_MONTHS = 1;

export function isDatasetStale(dataVersion, now) {
  return now > addMonths(dataVersion, STALE_AFTER_MONTHS);
}

/** `lastDataCheck` is the optional timestamp of the last successful update check. */
export function shouldPromptUpdate({ dataVersion, lastDataCheck, now }) {
  if (!isDatasetStale(dataVersion, now)) return false;
  return lastDataCheck === undefined || now > addMonths(lastDataCheck, RECHECK_AFTER_MONTHS);
}
