import { getCoordinateLists, simplifyCoordinates } from '../geoJson.js';
import { removeRepeatedPoints, roundPoint } from './polyline.js';

// About 30 m, which is below the positional error of the source.
const SIMPLIFICATION_TOLERANCE_DEGREES = 0.0003;
// The source's ferries include passenger-only and discontinued services; ferries.csv replaces them.
const EXCLUDED_TYPES = new Set(['Ferry', 'Trail', 'Winter']);
const ROAD_CLASS_BY_TYPE = {
  Freeway: 'freeway',
  Tollway: 'freeway',
  Primary: 'primary',
  Secondary: 'secondary',
  Unpaved: 'unpaved',
};

// Omitted by the source, and too long for the gap repairs to infer.
export const MISSING_ROAD_LINES = [
  {
    name: 'Puente El Zacatal, Campeche',
    roadClass: 'primary',
    points: [
      { lat: 18.6107, lon: -91.8556 },
      { lat: 18.6371, lon: -91.8372 },
    ],
  },
  {
    name: 'Puente de la Unidad, Campeche',
    roadClass: 'primary',
    points: [
      { lat: 18.7772, lon: -91.5302 },
      { lat: 18.7824, lon: -91.4971 },
    ],
  },
];

function getRoadClass(properties) {
  if (properties.class === 'Interstate') return 'interstate';
  const roadClass = ROAD_CLASS_BY_TYPE[properties.type] ?? 'local';
  return roadClass === 'primary' && properties.divided === 'Divided' ? 'divided' : roadClass;
}

export function convertToPoints(coordinates) {
  return removeRepeatedPoints(coordinates.map(([lon, lat]) => roundPoint({ lat, lon })));
}

export function isFerry(line) {
  return line.roadClass === 'ferry';
}

function hasSegments(line) {
  return line.points.length > 1;
}

/** Converts the drivable road features to `{ points, roadClass, region }` lines. */
export function createRoadLines(features) {
  return features
    .filter(({ properties }) => !EXCLUDED_TYPES.has(properties.type))
    .filter(({ properties }) => properties.class !== 'Closed')
    .flatMap(({ geometry, properties }) =>
      getCoordinateLists(geometry).map((coordinates) => ({
        points: convertToPoints(coordinates),
        roadClass: getRoadClass(properties),
        region: properties.state,
      })),
    )
    .filter(hasSegments);
}

function simplifyPoints(points) {
  const coordinates = points.map(({ lat, lon }) => [lon, lat]);
  return convertToPoints(simplifyCoordinates(coordinates, SIMPLIFICATION_TOLERANCE_DEGREES));
}

export function simplifyLines(lines) {
  return lines
    .map((line) => ({ ...line, points: simplifyPoints(line.points) }))
    .filter(hasSegments);
}
