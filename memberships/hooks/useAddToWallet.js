import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { describeRequestError } from '../../common/rules/requestErrors.js';
import { hideToast, showRetryToast } from '../../common/stores/toastStore.js';
import { createPassRequest } from '../rules/passRequest.js';
import { fetchPass } from '../services/walletPass.js';
import { usePassFileCleanup } from './usePassFileCleanup.js';

/**
 * Requests a signed pass and hands it to the wallet. `outcome` is a result of the `addPassToWallet`
 * service, `invalid` if a stored field exceeds its limit in `cardSchema`, or `rejected` if the
 * wallet refuses the file.
 */
export function useAddToWallet(membership, passMuseums) {
  const { addPassToWallet } = useServices();
  const [outcome, setOutcome] = useState(undefined);
  const abortControllerRef = useRef(null);
  usePassFileCleanup();

  useEffect(() => {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    // Neither a late response nor a Retry toast may open the wallet over another screen.
    return () => {
      abortController.abort();
      hideToast();
    };
  }, []);

  const [runRequest, isAdding] = useExclusiveAction(async (retryRequest) => {
    const { signal } = abortControllerRef.current;
    setOutcome(undefined);
    hideToast();
    try {
      const passBytes = await fetchPass(createPassRequest(membership, passMuseums), signal);
      setOutcome(await addPassToWallet(passBytes).catch(() => 'rejected'));
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof z.ZodError) setOutcome('invalid');
      else showRetryToast(describeRequestError(error, 'The pass service'), retryRequest);
    }
  });

  function addToWallet() {
    return runRequest(addToWallet);
  }

  return { addToWallet, isAdding, outcome };
}
