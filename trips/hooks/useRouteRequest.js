import { useMutation } from '@tanstack/react-query';
import { hasCoordinates } from '../../common/rules/geometry.js';
import { useConnectionStore } from '../../common/stores/connectionStore.js';
import {
  refreshLocation,
  refreshOutdatedLocation,
  useLocationStore,
} from '../../map/stores/locationStore.js';
import { useDatasetStore } from '../../museums/stores/datasetStore.js';
import { createPositionEndpoint, isSamePlace } from '../rules/endpoints.js';
import { RoutePreconditionError } from '../rules/routeFailures.js';
import { fetchRoute } from '../services/router.js';

async function resolveEndpoint(endpoint) {
  if (hasCoordinates(endpoint)) return endpoint;

  await refreshOutdatedLocation();
  const position =
    useLocationStore.getState().position ?? (await refreshLocation({ shouldAsk: true })).position;
  if (!position) throw new RoutePreconditionError('NO_POSITION');
  return createPositionEndpoint(position, useDatasetStore.getState().dataset.museums);
}

async function requestRoute(endpoints) {
  const start = await resolveEndpoint(endpoints.start);
  const end = await resolveEndpoint(endpoints.end);
  if (isSamePlace(start, end)) throw new RoutePreconditionError('SAME_ENDPOINTS');
  if (!useConnectionStore.getState().isOnline) throw new RoutePreconditionError('OFFLINE');
  return { start, end, route: await fetchRoute(start, end) };
}

/**
 * A mutation from `{ start, end }` endpoints to `{ start, end, route }`. The callbacks passed to
 * `mutate` run only for the latest call, and not after `reset` or unmounting.
 */
export function useRouteRequest() {
  return useMutation({ mutationFn: requestRoute });
}
