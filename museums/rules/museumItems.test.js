import {
  CHICAGO,
  createHours,
  createMembership,
  createMuseum,
  moveNorth,
  NOW,
} from '../../test/support/fixtures.js';
import { createSortedMuseumItems, DEFAULT_FILTERS, filterMuseumItems } from './museumItems.js';

const COVERAGE_CONTEXT = { memberships: [createMembership()], now: NOW };
const MUSEUMS = [
  createMuseum({ name: 'Wharf Museum', ...moveNorth(CHICAGO, 9) }),
  createMuseum({ name: 'de Witt House', ...moveNorth(CHICAGO, 30) }),
  createMuseum({ name: 'Rose Garden', programs: ['AHS'], ...moveNorth(CHICAGO, 2) }),
];

function createItem(id, { coverageStatus = 'covered', ...museumFields } = {}) {
  return { museum: createMuseum({ id, ...museumFields }), coverageStatus };
}

function filterIds(items, filters, now = NOW) {
  const filteredItems = filterMuseumItems(items, { ...DEFAULT_FILTERS, ...filters }, now);
  return filteredItems.map(({ museum }) => museum.id);
}

test('sorts by distance and adds the coverage status', () => {
  expect(createSortedMuseumItems(MUSEUMS, CHICAGO, COVERAGE_CONTEXT)).toMatchObject([
    { distanceKm: expect.closeTo(2), coverageStatus: 'notCovered' },
    { distanceKm: expect.closeTo(9), coverageStatus: 'covered' },
    { distanceKm: expect.closeTo(30), coverageStatus: 'covered' },
  ]);
});

test('sorts by name, ignoring letter case, without an origin', () => {
  const items = createSortedMuseumItems(MUSEUMS, null, COVERAGE_CONTEXT);

  expect(items.map(({ museum }) => museum.name)).toEqual([
    'de Witt House',
    'Rose Garden',
    'Wharf Museum',
  ]);
});

test('isCoveredOnly keeps covered and conditional museums', () => {
  const statuses = ['covered', 'conditional', 'excluded', 'expired', 'notCovered', 'unknown'];
  const items = statuses.map((coverageStatus) => createItem(coverageStatus, { coverageStatus }));

  expect(filterIds(items, { isCoveredOnly: true })).toEqual(['covered', 'conditional']);
});

test('programs keeps museums in any selected program', () => {
  const items = ['NARM', 'AHS', 'ASTC'].map((code) => createItem(code, { programs: [code] }));

  expect(filterIds(items, { programs: ['ASTC', 'AHS'] })).toEqual(['AHS', 'ASTC']);
});

test('isOpenNow omits museums that are closed, by appointment or without hours', () => {
  const items = [
    createItem('open', { hours: createHours() }),
    createItem('closed', { hours: createHours({ open: '13:00' }) }),
    createItem('byAppointment', { appointmentOnly: [{ weekday: 5 }] }),
    createItem('unknown'),
  ];

  expect(filterIds(items, { isOpenNow: true })).toEqual(['open']);
});

test('isOpenNow keeps a museum during its regular hours on a holiday', () => {
  const items = [createItem('holiday', { hours: createHours() })];

  expect(filterIds(items, { isOpenNow: true }, new Date('2027-07-04T18:00Z'))).toEqual(['holiday']);
});
