import fc from 'fast-check';
import { createMuseum, NOW } from '../../test/support/fixtures.js';
import { createListEntry, createVisit, createVisitLog } from '../../test/support/visitFixtures.js';
import {
  addWantEntry,
  deleteVisit,
  EMPTY_VISIT_LOG,
  getRemovedRecords,
  mergeVisitLogs,
  rateMuseum,
  recordVisit,
  removeWantEntry,
  updateVisit,
} from './visitLog.js';
import { sortVisits } from './visitQueries.js';
import { visitLogSchema } from './visitSchema.js';

const PARAMETERS = { museum: createMuseum(), id: 'new-id', now: NOW };

function createLogOfVisits(...visitOverrides) {
  return createVisitLog({ visits: visitOverrides.map(createVisit) });
}

function getListNames(log) {
  return log.listEntries.map(({ list }) => list);
}

describe('recordVisit', () => {
  test('moves a Want to visit entry to Visited', () => {
    const log = recordVisit(createVisitLog({ wantEntries: [createListEntry()] }), PARAMETERS);

    expect(log.listEntries).toMatchObject([{ id: 'want-lakeside-gallery', list: 'visited' }]);
  });

  test("dates the visit in the museum's time zone", () => {
    const museum = createMuseum({ timeZone: 'Pacific/Honolulu' });
    const now = new Date('2027-01-09T07:00:00Z');

    const log = recordVisit(EMPTY_VISIT_LOG, { ...PARAMETERS, museum, now });

    expect(log.visits[0].localDate).toBe('2027-01-08');
  });

  test('keeps the existing visit unchanged on a second check-in that day', () => {
    const log = createLogOfVisits({ localDate: '2027-01-08', rating: 4, note: 'Prints' });

    expect(recordVisit(log, PARAMETERS)).toEqual(log);
  });

  test('adds a visit but no second entry on another day', () => {
    const log = recordVisit(createLogOfVisits({}), PARAMETERS);

    expect([log.visits.length, getListNames(log)]).toEqual([2, ['visited']]);
  });
});

describe('Want to visit', () => {
  test('keeps the visits and the Visited entry of a bookmarked museum', () => {
    const log = addWantEntry(createLogOfVisits({}), PARAMETERS);

    expect([log.visits.length, getListNames(log)]).toEqual([1, ['visited', 'want']]);
  });

  test('adds a museum once', () => {
    const log = addWantEntry(addWantEntry(EMPTY_VISIT_LOG, PARAMETERS), PARAMETERS);

    expect(getListNames(log)).toEqual(['want']);
  });

  test('removes only the Want to visit entry', () => {
    const log = createLogOfVisits({});

    expect(removeWantEntry(addWantEntry(log, PARAMETERS), 'lakeside-gallery')).toEqual(log);
  });
});

describe('rateMuseum', () => {
  test('rates the visit with the latest date', () => {
    const log = createLogOfVisits({ localDate: '2027-01-02' }, { localDate: '2026-05-01' });

    const { visits } = rateMuseum(log, { ...PARAMETERS, rating: 5 });

    expect(sortVisits(visits).map(({ rating }) => rating)).toEqual([5, undefined]);
  });

  test('creates a visit if there is none', () => {
    const { visits } = rateMuseum(EMPTY_VISIT_LOG, { ...PARAMETERS, rating: 3 });

    expect(visits).toMatchObject([{ localDate: '2027-01-08', rating: 3 }]);
  });

  test.each([0, 6, 4.5, NaN, '5', undefined])('rejects the rating %p', (rating) => {
    expect(() => rateMuseum(EMPTY_VISIT_LOG, { ...PARAMETERS, rating })).toThrow(RangeError);
  });
});

test('updateVisit keeps both notes beyond 500 characters when a date edit merges visits', () => {
  const log = createLogOfVisits(
    { id: 'edited', localDate: '2027-01-01', note: 'a'.repeat(500) },
    { localDate: '2027-01-02', note: 'b'.repeat(500), rating: 2 },
  );

  const nextLog = updateVisit(log, 'edited', { localDate: '2027-01-02' });

  expect(visitLogSchema.parse(nextLog).visits).toMatchObject([
    { id: 'edited', rating: 2, note: `${'a'.repeat(500)}\n\n${'b'.repeat(500)}` },
  ]);
});

test('deleteVisit deletes the Visited entry only with the last visit', () => {
  const log = createLogOfVisits({ id: 'first' }, { id: 'second', localDate: '2026-05-01' });

  const partialLog = deleteVisit(log, 'first');

  expect(getListNames(partialLog)).toEqual(['visited']);
  expect(deleteVisit(partialLog, 'second')).toEqual({ listEntries: [], visits: [] });
});

describe('mergeVisitLogs', () => {
  test('keeps a note that is a substring of the other', () => {
    const { visits } = mergeVisitLogs(
      createLogOfVisits({ id: 'current', note: 'Not crowded' }),
      createLogOfVisits({ id: 'imported', note: 'crowded' }),
    );

    expect(visits).toMatchObject([{ note: 'Not crowded\n\ncrowded' }]);
  });

  test('prefers the current date and rating of a visit edited since the export', () => {
    const { visits } = mergeVisitLogs(
      createLogOfVisits({ id: 'shared', localDate: '2027-01-03', rating: 5 }),
      createLogOfVisits({ id: 'shared', localDate: '2027-01-02', rating: 2 }),
    );

    expect(visits).toMatchObject([{ localDate: '2027-01-03', rating: 5 }]);
  });

  test('drops a Want to visit entry that either log has moved to Visited', () => {
    const olderLog = addWantEntry(EMPTY_VISIT_LOG, PARAMETERS);
    const newerLog = recordVisit(olderLog, { ...PARAMETERS, id: 'visit-id' });

    expect(getListNames(mergeVisitLogs(olderLog, newerLog))).toEqual(['visited']);
    expect(getListNames(mergeVisitLogs(newerLog, olderLog))).toEqual(['visited']);
  });
});

describe('properties', () => {
  const operationArbitrary = fc.record({
    transition: fc.constantFrom(recordVisit, recordVisit, addWantEntry),
    museum: fc.constantFrom(createMuseum({ id: 'a' }), createMuseum({ id: 'b' })),
    localDate: fc.constantFrom('2027-01-01', '2027-01-02'),
    rating: fc.constantFrom(undefined, 1, 5),
    note: fc.string({ unit: fc.constantFrom('x', 'y', ' ', '\n', '\n\n') }),
  });
  const createLogArbitrary = (idPrefix) =>
    fc
      .array(operationArbitrary)
      .map((operations) =>
        operations.reduce(
          (log, { transition, ...fields }, index) =>
            transition(log, { ...fields, id: `${idPrefix}-${index}`, now: NOW }),
          EMPTY_VISIT_LOG,
        ),
      );
  const assertForLogPairs = (predicate) =>
    fc.assert(
      fc.property(createLogArbitrary('current'), createLogArbitrary('imported'), predicate),
      { seed: 6 },
    );
  const getNoteWords = ({ visits }) =>
    new Set(
      visits.flatMap(({ museumId, localDate, note = '' }) =>
        (note.match(/\S+/g) ?? []).map((word) => `${museumId} ${localDate} ${word}`),
      ),
    );

  test('a merge is idempotent', () => {
    assertForLogPairs((currentLog, importedLog) => {
      const mergedLog = mergeVisitLogs(currentLog, importedLog);

      expect(mergeVisitLogs(mergedLog, importedLog)).toEqual(mergedLog);
      expect(mergeVisitLogs(mergedLog, mergedLog)).toEqual(mergedLog);
    });
  });

  test('a merge loses no note text', () => {
    assertForLogPairs((currentLog, importedLog) => {
      expect(getNoteWords(mergeVisitLogs(currentLog, importedLog))).toEqual(
        new Set([...getNoteWords(currentLog), ...getNoteWords(importedLog)]),
      );
    });
  });

  test('merging the removed records reverses a deletion exactly', () => {
    assertForLogPairs((log) => {
      const nextLogs = [
        removeWantEntry(log, 'a'),
        ...log.visits.map(({ id }) => deleteVisit(log, id)),
      ];
      for (const nextLog of nextLogs) {
        const restoredLog = mergeVisitLogs(nextLog, getRemovedRecords(log, nextLog));

        expect(new Set(restoredLog.visits)).toEqual(new Set(log.visits));
        expect(new Set(restoredLog.listEntries)).toEqual(new Set(log.listEntries));
      }
    });
  });
});
