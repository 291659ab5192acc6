import { useEffect, useMemo, useState } from 'react';
import { useDevicePosition } from '../../map/hooks/useLocation.js';
import { refreshLocation } from '../../map/stores/locationStore.js';
import { useMuseum, useMuseums } from '../../museums/hooks/useMuseums.js';
import { decideCheckIn } from '../../visits/rules/checkIn.js';
import { findDeskMuseums } from '../rules/desk.js';

/**
 * Returns the museum with `museumId` or, without it, the one that a check-in would accept.
 * `selectMuseumId` overrides that choice with one of `nearbyMuseums`, or with null for none.
 */
export function useDeskMuseum(museumId) {
  const museums = useMuseums();
  const position = useDevicePosition();
  const [chosenId, selectMuseumId] = useState(undefined);
  const nearbyMuseums = useMemo(() => findDeskMuseums(museums, position), [museums, position]);
  const detectedId = useMemo(
    () => (position ? decideCheckIn({ museums: nearbyMuseums, position }).museum?.id : undefined),
    [nearbyMuseums, position],
  );
  const selectedId = chosenId === undefined ? detectedId : chosenId;

  useEffect(() => {
    if (!museumId) refreshLocation({ isPrecise: true });
  }, [museumId]);

  return { museum: useMuseum(museumId ?? selectedId), nearbyMuseums, selectedId, selectMuseumId };
}
