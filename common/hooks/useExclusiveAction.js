import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. Calls made while the async `action` runs are ignored. */
export function useExclusiveAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone is too late for a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
