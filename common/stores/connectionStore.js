import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

// By default NetInfo polls a third-party address, which would reveal the device to that party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useConnectionStore = create(() => ({ isOnline: true }));

/** Keeps `isOnline` current and returns the function that stops doing so. */
export function watchConnection() {
  return NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ isOnline: isConnected !== false });
  });
}

/** iOS delivers no network events in the background, so the foreground handler calls this. */
export function refreshConnection() {
  return NetInfo.refresh();
}
