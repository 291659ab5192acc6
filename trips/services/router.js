import { apiClient } from '../../common/services/apiClient.js';
import { routeSchema } from '../rules/tripSchema.js';

/** Resolves to `{ geometry, distanceM, durationS }`. Only the coordinates leave the device. */
export async function fetchRoute(start, end) {
  const response = await apiClient.post('/route', {
    start: { lat: start.lat, lon: start.lon },
    end: { lat: end.lat, lon: end.lon },
  });
  return routeSchema.parse(response.data);
}
