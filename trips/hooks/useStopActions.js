import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { showToast } from '../../common/stores/toastStore.js';
import { createItineraryItem } from '../rules/savedTrips.js';
import { addStop, removeStop, updateStop } from '../stores/tripStore.js';

/** Returns stable functions that edit the stops of the trip with `tripId`. */
export function useStopActions(tripId) {
  return useMemo(
    () => ({
      toggleEntry({ museum, item }) {
        if (item) removeStop(tripId, museum.id);
        else addStop(tripId, createItineraryItem(museum.id, museum.name));
        Haptics.selectionAsync();
      },
      updateItem: (item, changes) => updateStop(tripId, item.museumId, changes),
      removeItem(item) {
        removeStop(tripId, item.museumId);
        showToast('Stop removed', { label: 'Undo', onPress: () => addStop(tripId, item) });
      },
    }),
    [tripId],
  );
}
