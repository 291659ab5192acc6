import { CHICAGO } from '../../test/support/fixtures.js';
import { getRegionAround, getRegionForPoints, NORTH_AMERICA_REGION } from './region.js';

test('widens the longitude span with latitude', () => {
  const region = getRegionAround({ lat: 60, lon: -150 }, 55.6);

  expect(region.latDelta).toBeCloseTo(1);
  expect(region.lonDelta).toBeCloseTo(2);
});

test('limits a very large radius to a valid span', () => {
  const region = getRegionAround({ lat: 60, lon: -150 }, 20_000);

  expect(region).toEqual({ lat: 60, lon: -150, latDelta: 58, lonDelta: 359 });
});

test('surrounds points with a margin', () => {
  const region = getRegionForPoints([
    { lat: 30, lon: -100 },
    { lat: 40, lon: -80 },
  ]);

  expect(region).toEqual({ lat: 35, lon: -90, latDelta: 13, lonDelta: 26 });
});

test('gives a single point a span of two kilometers', () => {
  expect(getRegionForPoints([CHICAGO]).latDelta).toBeCloseTo(0.018, 3);
});

test('returns North America for no points', () => {
  expect(getRegionForPoints([])).toBe(NORTH_AMERICA_REGION);
});
