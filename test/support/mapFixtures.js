import { getViewport } from '../../map/rules/viewport.js';
import { CHICAGO } from './fixtures.js';
import { createRandom } from './random.js';

export const PHONE_FRAME_SIZE = { width: 390, height: 760 };
export const PHONE_VIEWPORT = getViewport(PHONE_FRAME_SIZE);

export function createMarker(overrides = {}) {
  const id = overrides.id ?? 'a';
  return { id, title: `Museum ${id}`, coverageStatus: 'covered', ...CHICAGO, ...overrides };
}

/** Returns `count` markers within `spanDegrees` around Chicago, densest at the center. */
export function createMarkers({ count, spanDegrees, seed = 1 }) {
  const getRandom = createRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const scale = spanDegrees * getRandom();
    return createMarker({
      id: `m-${index}`,
      lat: CHICAGO.lat + (getRandom() - 0.5) * scale,
      lon: CHICAGO.lon + (getRandom() - 0.5) * scale,
      coverageStatus: index % 2 === 0 ? 'covered' : 'notCovered',
    });
  });
}
