import { getCoordinateLists } from '../geoJson.js';
import { getCrossingFractions } from './junctions.js';
import { createSpatialIndex, getBounds, getSegments } from './polyline.js';
import { convertToPoints } from './roadLines.js';

/** Returns a function that tests whether a segment crosses a line or an outline of `features`. */
export function createBarrierPredicate(features) {
  const barriers = features
    .flatMap((feature) => getCoordinateLists(feature.geometry))
    .flatMap((coordinates) => getSegments(convertToPoints(coordinates)));
  const spatialIndex = createSpatialIndex(barriers.length, (index) => [
    barriers[index].from,
    barriers[index].to,
  ]);
  return (segment) =>
    spatialIndex
      .search(...getBounds([segment.from, segment.to]))
      .some((index) => getCrossingFractions(segment, barriers[index]));
}
