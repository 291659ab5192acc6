import assert from 'node:assert/strict';
import { test } from 'node:test';

import { markConflictingDuplicates } from './markConflictingDuplicates.js';

function createNarmMuseum(id, radiusKm) {
  return {
    id,
    name: 'Lakeside Museum',
    programs: ['NARM'],
    benefits: [{ program: 'NARM' }],
    exclusions: [{ program: 'NARM', radiusKm }],
  };
}

function markPair({ catalogRadiusKm, rosterRadiusKm }) {
  const pair = [
    createNarmMuseum('catalog-id', catalogRadiusKm),
    createNarmMuseum('roster-id', rosterRadiusKm),
  ];
  const { museums, warnings } = markConflictingDuplicates({
    museums: pair,
    duplicatePairs: [pair],
    catalogIds: new Set(['catalog-id']),
  });
  const markedMuseums = museums.filter(({ benefits }) => benefits[0].isUnconfirmed);
  return { markedIds: markedMuseums.map(({ id }) => id), warnings };
}

test('marks a roster listing with a smaller radius', () => {
  assert.deepEqual(markPair({ catalogRadiusKm: 80, rosterRadiusKm: 24 }).markedIds, ['roster-id']);
});

test('does not mark a roster listing with the same radius', () => {
  assert.deepEqual(markPair({ catalogRadiusKm: 24, rosterRadiusKm: 24 }).markedIds, []);
});

test('does not mark a catalog listing', () => {
  assert.deepEqual(markPair({ catalogRadiusKm: 24, rosterRadiusKm: 80 }).markedIds, []);
});

test('names the duplicate and the program in a warning', () => {
  const { warnings } = markPair({ catalogRadiusKm: 80, rosterRadiusKm: 24 });

  assert.match(warnings[0], /lacks the NARM exclusion of its probable duplicate catalog-id/);
});
