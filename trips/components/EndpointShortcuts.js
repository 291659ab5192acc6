import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { findMuseumById } from '../../museums/rules/lookup.js';
import { useWantEntries } from '../../visits/hooks/useVisits.js';
import { useSavedTrips } from '../hooks/useTrips.js';
import { createMuseumEndpoint, getRecentEndpoints } from '../rules/endpoints.js';
import { CurrentLocationRow } from './CurrentLocationRow.js';
import { EndpointList } from './EndpointList.js';

const MAX_SHORTCUT_COUNT = 5;

/** The endpoints offered before any text is typed. */
export function EndpointShortcuts({ onSelect }) {
  const museums = useMuseums();
  const recentEndpoints = getRecentEndpoints(useSavedTrips()).slice(0, MAX_SHORTCUT_COUNT);
  const bookmarkedEndpoints = useWantEntries()
    .flatMap(({ museumId }) => findMuseumById(museums, museumId) ?? [])
    .slice(0, MAX_SHORTCUT_COUNT)
    .map(createMuseumEndpoint);

  return (
    <>
      <CurrentLocationRow onSelect={onSelect} />
      <EndpointList title="Recent" endpoints={recentEndpoints} onSelect={onSelect} />
      <EndpointList title="Want to visit" endpoints={bookmarkedEndpoints} onSelect={onSelect} />
    </>
  );
}
