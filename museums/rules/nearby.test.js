import { CHICAGO, createMuseum, moveNorth } from '../../test/support/fixtures.js';
import {
  filterItemsByRegion,
  filterMuseumsByArea,
  getAreaRegion,
  getNearbyRegion,
  summarizeNearby,
} from './nearby.js';

const MEMBER_OPTIONS = { hasMembership: true, units: 'mi' };

function createItem(distanceKm, coverageStatus = 'covered') {
  return { museum: createMuseum(moveNorth(CHICAGO, distanceKm)), distanceKm, coverageStatus };
}

function getFramedDistances(distancesKm) {
  const items = distancesKm.map((distanceKm) => createItem(distanceKm));
  const framedItems = filterItemsByRegion(items, getNearbyRegion(items, CHICAGO));
  return framedItems.map(({ distanceKm }) => distanceKm);
}

test('counts only certainly covered museums within the radius', () => {
  const items = [
    createItem(1, 'conditional'),
    createItem(2, 'excluded'),
    createItem(40),
    createItem(41),
  ];

  expect(summarizeNearby(items, MEMBER_OPTIONS)).toBe('1 covered within 25 mi');
});

test('widens the radius until it contains a covered museum', () => {
  const items = [createItem(1, 'excluded'), createItem(150)];

  expect(summarizeNearby(items, MEMBER_OPTIONS)).toBe('1 covered within 100 mi');
});

test('reports the widest radius when nothing is covered', () => {
  expect(summarizeNearby([createItem(1, 'expired')], MEMBER_OPTIONS)).toBe(
    '0 covered within 250 mi',
  );
});

test('counts every museum without a membership', () => {
  const items = [createItem(1, 'unknown'), createItem(2, 'unknown')];

  expect(summarizeNearby(items, { hasMembership: false, units: 'km' })).toBe(
    '2 museums within 40 km',
  );
});

test('frames the local museums without a distant one', () => {
  expect(getFramedDistances([1, 12, 300])).toEqual([1, 12]);
});

test('frames the nearest museums when none is local', () => {
  expect(getFramedDistances([200, 260, 900])).toEqual([200, 260]);
});

test('frames the origin when there is no museum', () => {
  expect(getNearbyRegion([], CHICAGO)).toMatchObject(CHICAGO);
});

test('frames every museum of an area', () => {
  const items = [createItem(1), createItem(900)];

  expect(filterItemsByRegion(items, getAreaRegion(items, CHICAGO))).toHaveLength(2);
});

test.each([
  ['CA', ['ON']],
  ['US-CA', ['CA']],
])('the area code %s keeps the museums in %j', (areaCode, expectedRegions) => {
  const museums = [
    createMuseum({ country: 'CA', region: 'ON' }),
    createMuseum({ country: 'US', region: 'CA' }),
  ];

  const areaMuseums = filterMuseumsByArea(museums, { areaCode });

  expect(areaMuseums.map(({ region }) => region)).toEqual(expectedRegions);
});
