import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const getIsForeground = () => AppState.currentState !== 'background';

/**
 * Returns a React key for the native map. On Android, react-native-maps loses track of children
 * that change while the map is detached or paused, and would keep showing their old coverage. The
 * key changes when such a map becomes visible again.
 */
export function useMapInstanceKey(contentKey) {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToAppState, getIsForeground);
  const isHidden = Platform.OS === 'android' && !(isFocused && isForeground);
  const [instance, setInstance] = useState({ key: 0, contentKey, isStale: isHidden });

  if (instance.isStale && !isHidden) {
    setInstance({ key: instance.key + 1, contentKey, isStale: false });
  } else if (instance.contentKey !== contentKey) {
    setInstance({ key: instance.key, contentKey, isStale: isHidden });
  }
  return instance.key;
}
