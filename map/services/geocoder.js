import { apiClient } from '../../common/services/apiClient.js';
import { placeListSchema } from '../rules/placeSchema.js';

/** Resolves to `{ label, lat, lon, kind }[]`, best match first. */
export async function fetchPlaces(query, signal) {
  const response = await apiClient.get('/geocode', { params: { q: query }, signal });
  // A Wi-Fi sign-in page answers 200 with HTML, which must count as a failure.
  return placeListSchema.parse(response.data);
}
