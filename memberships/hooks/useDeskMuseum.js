import { useEffect, useMemo, useState } from 'react';
import { useDevicePosition } from '../../map/hooks/useLocation.js';
import { refreshLocation } from '../../map/stores/locationStore.js';
import { useMuseum, useMuseums } from '../../museums/hooks/useMuseums.js';
import { findDeskMuseums } from '../rules/desk.js';

/**
 * Returns the museum with `museumId` or, without it, the nearest of the `nearbyMuseums` around the
 * device. `selectMuseumId` overrides that choice; null selects no museum.
 */
export function useDeskMuseum(museumId) {
  const museums = useMuseums();
  const position = useDevicePosition();
  const [selectedId, selectMuseumId] = useState(undefined);
  const nearbyMuseums = useMemo(() => findDeskMuseums(museums, position), [museums, position]);
  const nearbyId = selectedId === undefined ? nearbyMuseums[0]?.id : selectedId;

  useEffect(() => {
    if (!museumId) refreshLocation({ isPrecise: true });
  }, [museumId]);

  return { museum: useMuseum(museumId ?? nearbyId), nearbyMuseums, selectMuseumId };
}
