import * as QuickActions from 'expo-quick-actions';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { useServices } from '../common/hooks/useServices.js';
import { navigationRef, openTab } from '../common/services/navigation.js';
import { useCheckIn } from '../visits/hooks/useCheckIn.js';
import { LAUNCHER_SHORTCUTS } from '../widget/rules/launcherShortcuts.js';

const CHECK_IN_CONFIRMATION = {
  title: 'Check in here?',
  message: "Rotunda will find the museum you're at and add today's visit to your Visited list.",
  confirmLabel: 'Check in',
};

const SHORTCUT_ITEMS = LAUNCHER_SHORTCUTS.map(({ id, title, symbol, resourceName }) => ({
  id,
  title,
  icon: Platform.OS === 'ios' ? `symbol:${symbol}` : resourceName,
}));

// The subscription lasts for the process, because a shortcut can arrive while nothing is mounted:
// after the widget's headless task, or after Android has destroyed the activity.
const shortcutStore = createStore(() => ({ pendingId: QuickActions.initial?.id }));
QuickActions.addListener(({ id }) => shortcutStore.setState({ pendingId: id }));

/** Calls `listener` once with the id of each shortcut used, as soon as navigation is ready. */
function watchShortcuts(listener) {
  function flushPendingShortcut() {
    const { pendingId } = shortcutStore.getState();
    if (!pendingId || !navigationRef.isReady()) return;
    shortcutStore.setState({ pendingId: undefined });
    listener(pendingId);
  }

  const unsubscribers = [
    navigationRef.addListener('ready', flushPendingShortcut),
    shortcutStore.subscribe(flushPendingShortcut),
  ];
  flushPendingShortcut();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Adds Show card, Nearby and Check in to the app icon's menu and performs them. */
export function useLauncherShortcuts() {
  const { confirmAction } = useServices();
  const { checkIn } = useCheckIn();

  const performShortcut = useEffectEvent(async (shortcutId) => {
    if (shortcutId === 'showCard') openTab('Card');
    if (shortcutId === 'nearby') openTab('Nearby');
    if (shortcutId === 'checkIn' && (await confirmAction(CHECK_IN_CONFIRMATION))) await checkIn();
  });

  useEffect(() => {
    QuickActions.setItems(SHORTCUT_ITEMS).catch((error) =>
      console.warn('QuickActions.setItems failed', error),
    );
    return watchShortcuts((shortcutId) => performShortcut(shortcutId));
  }, []);
}
