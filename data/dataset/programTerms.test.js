import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBenefit, getExclusions } from './programTerms.js';

test('excludes 90 mi from both origins at every ASTC venue', () => {
  assert.deepEqual(getExclusions({ program: 'ASTC' }), [
    { program: 'ASTC', radiusKm: 144.841, origins: ['homeMuseum', 'residence'] },
  ]);
});

test('applies the AHS radius to the residence, and at discretion to the home museum', () => {
  assert.deepEqual(getExclusions({ program: 'AHS', radiusMi: 90 }), [
    { program: 'AHS', radiusKm: 144.841, origins: ['residence'] },
    { program: 'AHS', radiusKm: 144.841, origins: ['homeMuseum'], isDiscretionary: true },
  ]);
});

test('adds a discretionary 50 mi exclusion to the NARM radius', () => {
  assert.deepEqual(getExclusions({ program: 'NARM', radiusMi: 15, isDiscretionary: true }), [
    { program: 'NARM', radiusKm: 24.14, origins: ['homeMuseum'] },
    { program: 'NARM', radiusKm: 80.467, origins: ['homeMuseum'], isDiscretionary: true },
  ]);
});

test('applies the ROAM radius to the home museum', () => {
  assert.deepEqual(getExclusions({ program: 'ROAM', radiusMi: 25 }), [
    { program: 'ROAM', radiusKm: 40.234, origins: ['homeMuseum'] },
  ]);
});

for (const program of ['NARM', 'ROAM', 'CAMM', 'AHS']) {
  test(`has no exclusion for a ${program} listing without a radius`, () => {
    assert.deepEqual(getExclusions({ program }), []);
  });
}

for (const program of ['NARM', 'ROAM']) {
  test(`does not promise free admission for ${program}`, () => {
    assert.match(getBenefit({ program }).text, /may not be free/);
  });
}
