import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getDistanceM } from '../../common/rules/geometry.js';
import { createSpatialIndex, getLengthM, getSegments, interpolatePoint } from './polyline.js';
import { convertToPoints, isFerry } from './roadLines.js';

// Average speeds without congestion. `costFactor` weights the search and not the reported
// duration: drivers stay on a freeway unless a smaller road saves a noticeable share of the time.
const PROFILE_BY_ROAD_CLASS = {
  interstate: { urbanKmh: 96, ruralKmh: 110, sparseKmh: 118, costFactor: 1 },
  freeway: { urbanKmh: 86, ruralKmh: 102, sparseKmh: 108, costFactor: 1 },
  divided: { urbanKmh: 58, ruralKmh: 92, sparseKmh: 106, costFactor: 1.03 },
  primary: { urbanKmh: 48, ruralKmh: 82, sparseKmh: 98, costFactor: 1.06 },
  secondary: { urbanKmh: 44, ruralKmh: 74, sparseKmh: 90, costFactor: 1.1 },
  local: { urbanKmh: 36, ruralKmh: 62, sparseKmh: 72, costFactor: 1.2 },
  unpaved: { urbanKmh: 30, ruralKmh: 45, sparseKmh: 55, costFactor: 1.5 },
  connector: { urbanKmh: 25, ruralKmh: 25, sparseKmh: 25, costFactor: 2 },
};

// Sparsely populated regions, where rural speed limits are higher and towns are far apart.
const SPARSE_REGIONS = new Set([
  'Alaska',
  'Alberta',
  'Arizona',
  'Colorado',
  'Idaho',
  'Kansas',
  'Manitoba',
  'Montana',
  'Nebraska',
  'Nevada',
  'New Mexico',
  'Newfoundland and Labrador',
  'North Dakota',
  'Oklahoma',
  'Saskatchewan',
  'South Dakota',
  'Texas',
  'Utah',
  'Wyoming',
]);

// Of two routes with similar durations, drivers take the shorter one.
const DISTANCE_COST_PER_M = 0.01;
const KMH_PER_METER_PER_SECOND = 3.6;

/** Returns a function that tests whether a point is inside one of the polygon `features`. */
export function createUrbanPredicate(features) {
  const polygons = features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map((coordinates) => ({ type: 'Polygon', coordinates }));
  const spatialIndex = createSpatialIndex(polygons.length, (index) =>
    convertToPoints(polygons[index].coordinates[0]),
  );
  return ({ lat, lon }) =>
    spatialIndex
      .search(lon, lat, lon, lat)
      .some((index) => booleanPointInPolygon([lon, lat], polygons[index]));
}

function getRoadDurationS({ points, roadClass, region }, isUrban) {
  const { urbanKmh, ruralKmh, sparseKmh } = PROFILE_BY_ROAD_CLASS[roadClass];
  const nonUrbanKmh = SPARSE_REGIONS.has(region) ? sparseKmh : ruralKmh;
  return getSegments(points).reduce((durationS, segment) => {
    const speedKmh = isUrban(interpolatePoint(segment, 0.5)) ? urbanKmh : nonUrbanKmh;
    const lengthM = getDistanceM(segment.from, segment.to);
    return durationS + (lengthM / speedKmh) * KMH_PER_METER_PER_SECOND;
  }, 0);
}

/** Adds `durationS` and the search weight `cost`, both positive integers, to a line. */
export function addTravelTime(line, isUrban) {
  const distanceCost = Math.round(getLengthM(line.points) * DISTANCE_COST_PER_M);
  if (isFerry(line)) return { ...line, cost: line.durationS + distanceCost };
  const durationS = Math.max(1, getRoadDurationS(line, isUrban));
  const { costFactor } = PROFILE_BY_ROAD_CLASS[line.roadClass];
  const cost = Math.round(durationS * costFactor) + distanceCost;
  return { ...line, durationS: Math.round(durationS), cost };
}
