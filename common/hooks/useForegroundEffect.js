import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `effect` on mount and whenever the app returns to the foreground. */
export function useForegroundEffect(effect) {
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);
}
