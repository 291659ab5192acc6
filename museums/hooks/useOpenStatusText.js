import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from '../../common/stores/clockStore.js';
import { getOpenStatus } from '../rules/hours.js';
import { describeOpenStatus } from '../rules/hoursText.js';

/** Returns `describeOpenStatus` for now. A clock tick re-renders only if the text changes. */
export function useOpenStatusText(museum) {
  return useClockStore(useShallow(({ now }) => describeOpenStatus(getOpenStatus(museum, now))));
}
