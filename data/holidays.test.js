import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOLIDAYS_BY_AREA } from './holidays.js';

for (const [name, areaCode, date] of [
  ['Thanksgiving', 'US', '2027-11-25'],
  ['an observed Veterans Day', 'US', '2028-11-10'],
  ['the Civic Holiday', 'CA-ON', '2028-08-07'],
]) {
  test(`lists ${name} for ${areaCode}`, () => {
    assert.ok(HOLIDAYS_BY_AREA[areaCode].includes(date));
  });
}
