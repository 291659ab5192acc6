import { useConnectionStore } from '../stores/connectionStore.js';

export function useIsOnline() {
  return useConnectionStore((state) => state.isOnline);
}
