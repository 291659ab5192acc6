import fc from 'fast-check';
import { CHICAGO, DENVER, moveNorth } from '../../test/support/fixtures.js';
import { createMarker, createMarkers, PHONE_VIEWPORT } from '../../test/support/mapFixtures.js';
import { getClusterExpansion } from './clustering.js';
import {
  getNextSpiderState,
  layOutClusteredPins,
  layOutDotPins,
  layOutReferencePins,
} from './pinLayout.js';
import { getScreenOffset, translatePoint } from './projection.js';
import { filterPointsInFrame, getCameraForRegion, getViewport } from './viewport.js';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 };
const CITY_VIEW = { camera: { ...CHICAGO, zoom: 10 }, viewport: PHONE_VIEWPORT };
const REFERENCE_PINS = layOutReferencePins({
  userLocation: CHICAGO,
  route: [
    [-87, 41],
    [-88, 42],
  ],
});

const createRange = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

const VIEW_ARBITRARY = fc.record({
  camera: createRange(2, 18).map((zoom) => ({ ...CHICAGO, zoom })),
  viewport: fc
    .record({ width: createRange(320, 1400), height: createRange(120, 1400) })
    .map((frameSize) => getViewport(frameSize)),
});

describe.each([
  { count: 200, spanDegrees: 0 },
  { count: 2400, spanDegrees: 0.5 },
  { count: 24_000, spanDegrees: 20 },
])('with $count markers within $spanDegrees degrees', (dataset) => {
  const markers = createMarkers(dataset);
  const markerArbitrary = fc.nat(markers.length - 1).map((index) => markers[index]);

  test('an interactive map has at most 150 pins, even with a spiderfied cluster', () => {
    const property = fc.property(VIEW_ARBITRARY, markerArbitrary, (view, selectedMarker) => {
      const pins = layOutClusteredPins(markers, { ...view, selectedMarker });
      const { cluster } = pins.find((pin) => pin.cluster) ?? {};
      const spiderState = cluster && getNextSpiderState(null, cluster);
      const spiderPins = layOutClusteredPins(markers, {
        ...view,
        selectedMarker,
        spiderState,
      });

      expect(pins.length + REFERENCE_PINS.length).toBeLessThanOrEqual(150);
      expect(spiderPins.length + REFERENCE_PINS.length).toBeLessThanOrEqual(150);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a non-interactive map has at most 150 pins', () => {
    const property = fc.property(VIEW_ARBITRARY, (view) => {
      expect(layOutDotPins(markers, view).length + REFERENCE_PINS.length).toBeLessThanOrEqual(150);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 6 });
  });

  test('the selected marker has exactly one pin', () => {
    const property = fc.property(VIEW_ARBITRARY, markerArbitrary, (view, selectedMarker) => {
      const pins = layOutClusteredPins(markers, { ...view, selectedMarker });

      const selectedPins = pins.filter(({ marker }) => marker === selectedMarker);
      expect(selectedPins.map(({ type }) => type)).toEqual(['selectedMarker']);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([9, 18])('pressing clusters reaches every marker with a zoom limit of %i', (maxZoom) => {
  const markers = createMarkers({ count: 300, spanDegrees: 2 });

  function isReachable(marker, view, remainingPressCount) {
    const pins = layOutClusteredPins(markers, view);
    if (pins.some((pin) => pin.marker === marker)) return true;
    const { cluster } = pins.find((pin) => pin.cluster?.markers.includes(marker)) ?? {};
    if (!cluster || remainingPressCount === 0) return false;

    const { region, isSpiderfied } = getClusterExpansion(cluster, view);
    const camera = getCameraForRegion(region, view.viewport);
    const spiderState = isSpiderfied ? getNextSpiderState(view.spiderState, cluster) : null;
    return isReachable(marker, { ...view, camera, spiderState }, remainingPressCount - 1);
  }

  const view = { camera: { ...CHICAGO, zoom: 3 }, viewport: PHONE_VIEWPORT, maxZoom };
  expect(markers.filter((marker) => !isReachable(marker, view, 16))).toEqual([]);
});

test('counts every marker once after merging clusters to meet the limit', () => {
  const markers = createMarkers({ count: 2400, spanDegrees: 20 });
  const viewport = getViewport({ width: 1400, height: 1400 });

  const pins = layOutClusteredPins(markers, {
    camera: { ...CHICAGO, zoom: 6 },
    viewport,
    selectedMarker: markers[7],
  });

  expect(pins.reduce((total, { count = 1 }) => total + count, 0)).toBe(2400);
});

test('keeps the clusters away from the edges unchanged by a pan', () => {
  const markers = createMarkers({ count: 2400, spanDegrees: 40 });
  markers.sort((first, second) => first.lon - second.lon);
  const view = { camera: { ...CHICAGO, zoom: 6.5 }, viewport: PHONE_VIEWPORT };
  const camera = { ...translatePoint(CHICAGO, { x: 60, y: 0 }, 6.5), zoom: 6.5 };
  const innerPins = filterPointsInFrame(layOutClusteredPins(markers, view), {
    ...view,
    margin: -60,
  });

  const pannedKeys = layOutClusteredPins(markers, { ...view, camera }).map(({ key }) => key);

  expect(innerPins.filter(({ key }) => !pannedKeys.includes(key))).toEqual([]);
});

test('shows a marker across the antimeridian', () => {
  const markers = [createMarker({ lat: 13.4, lon: 144.7 })];
  const view = { camera: { lat: 20, lon: -175, zoom: 2 }, viewport: PHONE_VIEWPORT };

  expect(layOutClusteredPins(markers, view)).toHaveLength(1);
});

test('moves a pin out from under the selected pin', () => {
  const markers = createMarkers({ count: 2, spanDegrees: 0 });

  const [otherPin, selectedPin] = layOutClusteredPins(markers, {
    ...CITY_VIEW,
    selectedMarker: markers[0],
  });

  const { x, y } = getScreenOffset(selectedPin, otherPin, CITY_VIEW.camera.zoom);
  expect(Math.hypot(x, y)).toBeCloseTo(34);
});

test('prefers the covered museum where dots coincide', () => {
  const markers = [
    createMarker({ id: 'a', coverageStatus: 'excluded' }),
    createMarker({ id: 'b' }),
    createMarker({ id: 'c', coverageStatus: 'notCovered' }),
  ];

  expect(layOutDotPins(markers, CITY_VIEW).map(({ marker }) => marker.id)).toEqual(['b']);
});

test('omits dots outside the frame', () => {
  const markers = [createMarker(moveNorth(CHICAGO, 5)), createMarker({ id: 'b', ...DENVER })];

  expect(layOutDotPins(markers, CITY_VIEW).map(({ marker }) => marker.id)).toEqual(['a']);
});
