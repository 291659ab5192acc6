import fc from 'fast-check';
import { createBackup, createRecords } from '../../test/support/backupFixtures.js';
import { createMembership } from '../../test/support/fixtures.js';
import { createSavedTrip } from '../../test/support/tripFixtures.js';
import { createListEntry, createVisit, createVisitLog } from '../../test/support/visitFixtures.js';
import { mergeBackup, summarizeImport } from './backupMerge.js';

function mergeCards(currentOverrides, importedOverrides) {
  const records = createRecords({ memberships: [createMembership(currentOverrides)] });
  const imported = createMembership({ id: 'imported', ...importedOverrides });
  return mergeBackup(records, createBackup({ memberships: [imported] })).memberships;
}

function createTrips(tripCount, year) {
  return Array.from({ length: tripCount }, (_, index) => {
    const id = `${year}-${index}`;
    return createSavedTrip({ id, endLabel: id, createdAt: `${year}-01-01T12:00:00.000Z` });
  });
}

describe('cards', () => {
  test('merges a card entered on both phones with different spacing and case', () => {
    const memberships = mergeCards({}, { memberNumber: '2048-7731', nameOnCard: 'ALEX RIVERA' });

    expect(memberships).toEqual([createMembership()]);
  });

  test('matches an unlisted home museum by name', () => {
    const overrides = { homeMuseumId: undefined, homeMuseumName: 'foothills museum' };

    expect(mergeCards({}, overrides)).toHaveLength(1);
  });

  test.each([
    ['member number', {}, { memberNumber: '1' }],
    ['home museum', {}, { homeMuseumId: 'other-museum' }],
    ['name', {}, { nameOnCard: 'Sam Rivera' }],
    ['non-Latin name', { nameOnCard: '王芳' }, { nameOnCard: '王伟' }],
  ])('keeps two cards that differ by %s', (_title, currentOverrides, importedOverrides) => {
    expect(mergeCards(currentOverrides, importedOverrides)).toHaveLength(2);
  });

  test('takes the expiry and programs of a later imported card', () => {
    const renewal = { expiry: '2028-09-30', programs: ['ROAM'] };

    expect(mergeCards({}, renewal)).toEqual([createMembership(renewal)]);
  });

  test('ignores the programs of an earlier imported card', () => {
    const memberships = mergeCards({}, { expiry: '2026-09-30', programs: ['ROAM'] });

    expect(memberships).toEqual([createMembership()]);
  });

  test('takes the home museum of a later card with the same id', () => {
    const renewal = { id: 'membership-1', expiry: '2028-09-30', homeMuseumId: 'other-museum' };

    expect(mergeCards({}, renewal)).toEqual([createMembership(renewal)]);
  });

  test('keeps a current photo and adds the missing side', () => {
    const memberships = mergeCards(
      { frontPhotoFileName: 'current.jpg' },
      { frontPhotoFileName: 'front.jpg', backPhotoFileName: 'back.jpg' },
    );

    expect(memberships).toMatchObject([
      { frontPhotoFileName: 'current.jpg', backPhotoFileName: 'back.jpg' },
    ]);
  });
});

test('keeps the current residence', () => {
  const records = createRecords({ residence: { label: 'Denver, CO' } });

  const merged = mergeBackup(records, createBackup({ residence: { label: 'Chicago, IL' } }));

  expect(merged.residence).toEqual({ label: 'Denver, CO' });
});

test('never evicts a current trip for a newer imported one', () => {
  const records = createRecords({ trips: createTrips(8, 2026) });

  const merged = mergeBackup(records, createBackup({ trips: createTrips(5, 2027) }));

  expect(merged.trips).toEqual([...createTrips(2, 2027), ...createTrips(8, 2026)]);
});

test('counts the trips that exceed the limit, but not duplicates', () => {
  const records = createRecords({ trips: createTrips(8, 2026) });
  const backup = createBackup({ trips: [...createTrips(5, 2027), ...createTrips(2, 2026)] });

  expect(summarizeImport(records, backup).skippedTripCount).toBe(3);
});

test('counts added and updated visits', () => {
  const sharedVisit = createVisit({ localDate: '2026-12-01' });
  const records = createRecords({ visits: [sharedVisit, createVisit()] });
  const visits = [sharedVisit, createVisit({ rating: 4 }), createVisit({ museumId: 'other' })];

  const { collections } = summarizeImport(records, createBackup({ visits }));

  expect(collections.visits).toEqual({ totalCount: 3, addedCount: 1, updatedCount: 1 });
});

describe('for any two phones', () => {
  const cardArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    memberNumber: fc.constantFrom('1', '2'),
    homeMuseumId: fc.constantFrom('x', 'y', undefined),
    expiry: fc.constantFrom('2027-01-01', '2028-01-01', '2029-01-01'),
    frontPhotoFileName: fc.constantFrom('p.jpg', 'q.jpg', undefined),
  });
  const visitArbitrary = fc.record({
    museumId: fc.constantFrom('x', 'y'),
    localDate: fc.constantFrom('2027-01-01', '2027-01-02'),
    note: fc.constantFrom('Quiet', 'Busy', undefined),
  });
  const createListArbitrary = (arbitrary) =>
    fc.uniqueArray(arbitrary, { selector: ({ id }) => id });
  const recordsArbitrary = fc
    .record({
      memberships: createListArbitrary(cardArbitrary.map(createMembership)),
      visits: createListArbitrary(visitArbitrary.map(createVisit)),
      wantEntries: fc.subarray(['x', 'y'].map((museumId) => createListEntry({ museumId }))),
      trips: fc.subarray([...createTrips(8, 2027), ...createTrips(8, 2026)], { maxLength: 10 }),
    })
    .map(({ memberships, trips, ...log }) =>
      createRecords({ memberships, trips, ...createVisitLog(log) }),
    );

  function assertProperty(checkRecords) {
    const property = fc.property(recordsArbitrary, recordsArbitrary, checkRecords);
    fc.assert(property, { seed: 1, numRuns: 500 });
  }

  test('a second import changes nothing', () => {
    assertProperty((records, backup) => {
      const merged = mergeBackup(records, backup);

      expect(mergeBackup(merged, backup)).toEqual(merged);
      expect(summarizeImport(merged, backup).hasChanges).toBe(false);
    });
  });

  test('an import keeps every current card, visit and trip', () => {
    const listIds = ({ memberships, visits, trips }) =>
      [...memberships, ...visits, ...trips].map(({ id }) => id);

    assertProperty((records, backup) => {
      const mergedIds = listIds(mergeBackup(records, backup));

      expect(mergedIds).toEqual(expect.arrayContaining(listIds(records)));
    });
  });
});
