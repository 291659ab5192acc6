import {
  createSpatialIndex,
  getBounds,
  getPointKey,
  getSegments,
  interpolatePoint,
  removeRepeatedPoints,
} from './polyline.js';

/** Returns a map from point key to the number of occurrences in `points`. */
function countPoints(points) {
  const countsByKey = new Map();
  for (const key of points.map(getPointKey)) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  return countsByKey;
}

/** Splits lines so that a vertex shared by several lines is an endpoint of each. */
export function splitAtSharedVertices(lines) {
  const countsByKey = countPoints(lines.flatMap((line) => line.points));
  return lines.flatMap((line) => {
    const { points } = line;
    const parts = [];
    let startIndex = 0;
    for (let index = 1; index < points.length; index += 1) {
      if (index < points.length - 1 && countsByKey.get(getPointKey(points[index])) === 1) continue;
      parts.push({ ...line, points: points.slice(startIndex, index + 1) });
      startIndex = index;
    }
    return parts;
  });
}

/** Adds each `{ lineIndex, position, point }` of `insertions` to its line as a vertex. */
export function insertVertices(lines, insertions) {
  const verticesByLine = lines.map((line) =>
    line.points.map((point, position) => ({ point, position })),
  );
  for (const insertion of insertions) verticesByLine[insertion.lineIndex].push(insertion);
  return verticesByLine.map((vertices, lineIndex) => {
    vertices.sort((first, second) => first.position - second.position);
    const points = removeRepeatedPoints(vertices.map((vertex) => vertex.point));
    return { ...lines[lineIndex], points };
  });
}

function getSignedArea({ from, to }, point) {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lon - from.lon)
  );
}

// The result is not finite for parallel segments.
function getIntersectionFraction(segment, otherSegment) {
  const fromArea = getSignedArea(otherSegment, segment.from);
  return fromArea / (fromArea - getSignedArea(otherSegment, segment.to));
}

/** Returns how far along each segment the two cross, or null if they do not. */
export function getCrossingFractions(first, second) {
  const fractions = [
    getIntersectionFraction(first, second),
    getIntersectionFraction(second, first),
  ];
  return fractions.every((fraction) => fraction >= 0 && fraction <= 1) ? fractions : null;
}

function getCrossingInsertions(first, second) {
  const fractions = getCrossingFractions(first, second);
  if (!fractions) return [];
  const point = interpolatePoint(first, fractions[0]);
  return [first, second].map(({ lineIndex, segmentIndex }, index) => ({
    lineIndex,
    position: segmentIndex + fractions[index],
    point,
  }));
}

/** Makes every crossing a junction, because the source does not mark overpasses. */
export function splitAtCrossings(lines) {
  const segments = lines.flatMap((line, lineIndex) =>
    getSegments(line.points).map(({ from, to }, segmentIndex) => ({
      from,
      to,
      lineIndex,
      segmentIndex,
    })),
  );
  const getSegmentPoints = (index) => [segments[index].from, segments[index].to];
  const spatialIndex = createSpatialIndex(segments.length, getSegmentPoints);
  const insertions = segments.flatMap((segment, index) =>
    spatialIndex
      .search(...getBounds(getSegmentPoints(index)))
      .filter((otherIndex) => segments[otherIndex].lineIndex > segment.lineIndex)
      .flatMap((otherIndex) => getCrossingInsertions(segment, segments[otherIndex])),
  );
  return splitAtSharedVertices(insertVertices(lines, insertions));
}
