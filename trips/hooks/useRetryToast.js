import { useEffect, useEffectEvent } from 'react';
import { hideToast, showRetryToast, useToastStore } from '../../common/stores/toastStore.js';
import { describeRouteFailure, RoutePreconditionError } from '../rules/routeFailures.js';

/** Shows the retry toast for a failed request, and hides it once `error` no longer applies. */
export function useRetryToast(error, onRetry) {
  const retryRequest = useEffectEvent(onRetry);

  useEffect(() => {
    if (!error || error instanceof RoutePreconditionError) return undefined;
    const { message, canRetry } = describeRouteFailure(error);
    if (!canRetry) return undefined;

    showRetryToast(message, () => retryRequest());
    const { toast } = useToastStore.getState();
    return () => {
      if (useToastStore.getState().toast === toast) hideToast();
    };
  }, [error]);
}
