import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseClosures } from './closuresCell.js';

function getClosures(text, country = 'US') {
  return parseClosures(text, { firstYear: 2026, country });
}

function getDates(text, country) {
  return getClosures(text, country).map(({ date }) => date);
}

test('expands an annual date over the first year and the next three', () => {
  assert.deepEqual(getDates('Dec 25'), ['2026-12-25', '2027-12-25', '2028-12-25', '2029-12-25']);
});

test('expands February 29 in leap years only', () => {
  assert.deepEqual(getDates('Feb 29'), ['2028-02-29']);
});

for (const [text, expectedDates] of [
  ['25-Dec', ['2027-12-25']],
  ['July 4th', ['2027-07-04']],
  ['Dec 24–26', ['2027-12-24', '2027-12-25', '2027-12-26']],
  ['Dec 31-Jan 2', ['2027-01-01', '2027-01-02', '2027-12-31']],
  ['Easter; Memorial Day; Labor Day', ['2027-03-28', '2027-05-31', '2027-09-06']],
  ['thanksgiving day, Day after Thanksgiving', ['2027-11-25', '2027-11-26']],
  ['Christmas; Dec 25', ['2027-12-25']],
  ['March 1, 2027, 2027-03-05', ['2027-03-01', '2027-03-05']],
]) {
  test(`expands "${text}"`, () => {
    assert.deepEqual(
      getDates(text).filter((date) => date.startsWith('2027')),
      expectedDates,
    );
  });
}

test('uses the October Thanksgiving in Canada', () => {
  assert.equal(getDates('Thanksgiving', 'CA')[1], '2027-10-11');
});

test('copies a note with separators to each day of a dated range', () => {
  assert.deepEqual(getClosures('2027-01-31 to 2027-02-01 (Repairs; shop, too)'), [
    { date: '2027-01-31', note: 'Repairs; shop, too' },
    { date: '2027-02-01', note: 'Repairs; shop, too' },
  ]);
});

for (const [text, expectedMessage] of [
  ['01/02/2026', /ambiguous. Write 2026-01-02 or 2026-02-01/],
  ['2027-02-30', /is not a closure/],
  ['Major holidays', /is not a closure/],
  ['2027-03-02 to 2027-03-01', /must span 1 to 1100 days/],
  ['2027-03-01 to 2072-03-01', /must span 1 to 1100 days/],
  ['Nov 1-Mar 31', /exceeds 62 days/],
]) {
  test(`rejects "${text}"`, () => {
    assert.throws(() => getClosures(text), expectedMessage);
  });
}
