import { formatCount } from '../../common/rules/format.js';
import { describeRequestError } from '../../common/rules/requestErrors.js';
import { MAX_DATASET_MB } from './datasetUpdate.js';

const UP_TO_DATE_STATUSES = ['newer', 'same', 'older'];

const REJECTION_REASONS = {
  older: 'The download is older than the data you have.',
  empty: 'The download had no museums in it.',
  corrupt: 'The download was damaged or incomplete.',
  stalled: 'The update took too long.',
  tooLarge: `The download is over the ${MAX_DATASET_MB} MB limit.`,
  unknownSchema: 'The latest data needs a newer version of Rotunda.',
  writeFailed: "The download couldn't be saved. This phone may be out of space.",
};

/** True if an update that ended with `status` left the app with the newest available data. */
export function isUpToDateStatus(status) {
  return UP_TO_DATE_STATUSES.includes(status);
}

export function describeDatasetUpdate({ status, dataset, error }) {
  if (status === 'newer') return `Updated to ${formatCount(dataset.museums.length, 'museum')}.`;
  if (status === 'same') return 'You already have the latest data.';
  const reason =
    status === 'requestFailed'
      ? describeRequestError(error, 'The update')
      : REJECTION_REASONS[status];
  return `${reason} Nothing was changed.`;
}
