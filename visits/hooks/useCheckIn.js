import * as Haptics from 'expo-haptics';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { showToast } from '../../common/stores/toastStore.js';
import { refreshLocation } from '../../map/stores/locationStore.js';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { decideCheckIn, describeCheckIn } from '../rules/checkIn.js';
import { markVisited } from './visitActions.js';

const PERMISSION_MESSAGE = 'Allow Rotunda to use your location to check in.';
const LOCATION_MESSAGES = {
  notAsked: PERMISSION_MESSAGE,
  denied: PERMISSION_MESSAGE,
  servicesOff: 'Location is turned off on this phone. Turn it on to check in.',
  timedOut: "Your location couldn't be found. Try again near a window or outdoors.",
};

/** Returns `{ checkIn, isCheckingIn }`. `checkIn()` without a museum uses the nearest one. */
export function useCheckIn() {
  const museums = useMuseums();
  const { openSystemSettings } = useServices();
  const [runCheckIn, isCheckingIn] = useExclusiveAction(async (museum, retryCheckIn) => {
    const retryAction = { label: 'Retry', onPress: retryCheckIn };
    const actionsByStatus = {
      denied: { label: 'Settings', onPress: openSystemSettings },
      notAsked: retryAction,
      servicesOff: retryAction,
      timedOut: retryAction,
      inaccuratePosition: retryAction,
      approximateMuseum: { label: 'Mark visited', onPress: () => markVisited(museum) },
    };
    const reportRefusal = (message, status) => {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
      showToast(message, actionsByStatus[status]);
    };

    const { status, position } = await refreshLocation({ shouldAsk: true, isPrecise: true });
    if (status !== 'granted') return reportRefusal(LOCATION_MESSAGES[status], status);

    const decision = decideCheckIn({ museums, position, museum });
    const message = describeCheckIn(decision);
    if (decision.status !== 'accepted') return reportRefusal(message, decision.status);
    return markVisited(decision.museum, message);
  });

  function checkIn(museum) {
    return runCheckIn(museum, () => checkIn(museum));
  }

  return { checkIn, isCheckingIn };
}
