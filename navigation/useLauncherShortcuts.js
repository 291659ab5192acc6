import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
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

// `QuickActions.initial` is constant for the process, in which Android can remount the app.
const handledActions = new WeakSet();

/** Calls `listener` once with the id of each shortcut used, as soon as navigation is ready. */
function watchShortcuts(listener) {
  // The module reads the launch shortcut when first imported. A top-level import would also run in
  // the Android widget's headless task, before any launch, and miss the shortcut that follows.
  const QuickActions = require('expo-quick-actions');
  let pendingAction = QuickActions.initial;

  function flushPendingAction() {
    if (!pendingAction || handledActions.has(pendingAction) || !navigationRef.isReady()) return;
    handledActions.add(pendingAction);
    listener(pendingAction.id);
  }

  QuickActions.setItems(SHORTCUT_ITEMS).catch((error) =>
    console.warn('QuickActions.setItems failed', error),
  );
  const removeReadyListener = navigationRef.addListener('ready', flushPendingAction);
  const subscription = QuickActions.addListener((action) => {
    pendingAction = action;
    flushPendingAction();
  });
  flushPendingAction();

  return () => {
    removeReadyListener();
    subscription.remove();
  };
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

  useEffect(() => watchShortcuts((shortcutId) => performShortcut(shortcutId)), []);
}
