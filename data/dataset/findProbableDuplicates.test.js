import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findProbableDuplicates } from './findProbableDuplicates.js';

const CHICAGO = { city: 'Chicago', region: 'IL', country: 'US', lat: 41.87, lon: -87.61 };
const CONTACT = { phone: '(312) 922-7827', address: '1 Lake St' };

function countPairs(...overrideList) {
  const museums = overrideList.map((overrides) => ({
    ...CHICAGO,
    category: 'other',
    ...overrides,
  }));
  return findProbableDuplicates(museums).length;
}

test('reports a name that extends another', () => {
  assert.equal(countPairs({ name: 'Harlow Museum' }, { name: 'Harlow Museum at Loyola' }), 1);
});

test('reports different names with one phone and address', () => {
  assert.equal(countPairs({ ...CONTACT, name: 'Harlow House' }, { ...CONTACT, name: 'Spark' }), 1);
});

test('ignores names that share only generic and locality words', () => {
  assert.equal(countPairs({ name: 'Illinois Museum' }, { name: 'Illinois Railway Museum' }), 0);
});

test('ignores museums of different categories', () => {
  const artMuseum = { name: 'Harlow Art Museum', category: 'art' };

  assert.equal(countPairs(artMuseum, { name: 'Harlow Gardens', category: 'garden' }), 0);
});

test('reports one name in distant cities', () => {
  const name = 'Harlow Museum';

  assert.equal(countPairs({ name }, { name, city: 'Peoria', lat: 40.69, lon: -89.59 }), 1);
});

test('ignores similar names in distant cities', () => {
  const peoriaMuseum = { name: 'Harlow House', city: 'Peoria', lat: 40.69, lon: -89.59 };

  assert.equal(countPairs({ name: 'Harlow Museum' }, peoriaMuseum), 0);
});
