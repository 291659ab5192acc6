import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

let lastToastId = 0;

/** Replaces the visible toast. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  lastToastId += 1;
  useToastStore.setState({ toast: { id: lastToastId, message, action } });
}

export function showRetryToast(message, onRetry) {
  showToast(message, { label: 'Retry', onPress: onRetry });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
