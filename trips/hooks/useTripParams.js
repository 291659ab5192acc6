import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../common/stores/toastStore.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';
import { createMuseumEndpoint } from '../rules/endpoints.js';

/**
 * Applies the route params `destinationMuseumId` and `selection` (`{ field, endpoint }`) to
 * `planner`, then clears them, so that the same value takes effect each time it is sent.
 */
export function useTripParams(planner) {
  const navigation = useNavigation();
  const { destinationMuseumId, selection } = useRoute().params ?? {};
  const destinationMuseum = useMuseum(destinationMuseumId);

  const applyParams = useEffectEvent(() => {
    navigation.setParams({ destinationMuseumId: undefined, selection: undefined });
    if (selection) planner.setEndpoint(selection.field, selection.endpoint);
    else if (destinationMuseum) planner.planNewTrip(createMuseumEndpoint(destinationMuseum));
    else showToast('That museum is no longer listed.');
  });

  useEffect(() => {
    if (destinationMuseumId || selection) applyParams();
  }, [destinationMuseumId, selection]);
}
