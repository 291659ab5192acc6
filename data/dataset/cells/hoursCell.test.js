import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { CellError } from '../errors.js';
import { parseHours, parseWeekdays } from './hoursCell.js';

const EXPECTED_WEEK = [
  { weekday: 0, open: '12:00', close: '17:00' },
  { weekday: 5, open: '10:00', close: '17:00' },
  { weekday: 6, open: '10:00', close: '17:00' },
];

for (const text of [
  'Fri-Sat 10:00-17:00; Sun 12:00-17:00',
  'Friday–Saturday 10am–5pm; Sunday noon–5pm',
  'Fri. & Sat.: 10 a.m. to 5 p.m., Sun.: 12 - 5 p.m.',
  'FRIDAYS THROUGH SATURDAYS 10:00 AM — 5:00 PM; SUNDAYS 12:00 PM — 5:00 PM;',
  'Mon-Thu closed; Fri, Sat 10-5pm; Sun 12.00-17.00',
  'Fri and Sat 10-17; Sun 12-17, closed Monday-Thursday',
  'Mon-Sat 10am-5pm; Sun 12pm-5pm; Closed Mon, Tue, Wed and Thu',
]) {
  test(`parses the week "${text}"`, () => {
    assert.deepEqual(parseHours(text), EXPECTED_WEEK);
  });
}

for (const [times, open, close] of [
  ['1-5pm', '13:00', '17:00'],
  ['9:30-4:30pm', '09:30', '16:30'],
  ['10-noon', '10:00', '12:00'],
  ['09:00-12:00', '09:00', '12:00'],
  ['20:00-01:00', '20:00', '01:00'],
  ['10am-midnight', '10:00', '00:00'],
  ['00:00-24:00', '00:00', '23:59'],
]) {
  test(`reads "${times}" as ${open} to ${close}`, () => {
    assert.deepEqual(parseHours(`Mon ${times}`), [{ weekday: 1, open, close }]);
  });
}

test('applies a time range without days to the preceding days', () => {
  assert.deepEqual(parseHours('Tue 10:00-12:00, 13:00-17:00'), [
    { weekday: 2, open: '10:00', close: '12:00' },
    { weekday: 2, open: '13:00', close: '17:00' },
  ]);
});

test('attaches each season to its windows', () => {
  assert.deepEqual(parseHours('May 1-Oct 31: Sat 09:00-17:00 | November 1 – Feb 29: Sat 1-4pm'), [
    { weekday: 6, open: '09:00', close: '17:00', season: { start: '05-01', end: '10-31' } },
    { weekday: 6, open: '13:00', close: '16:00', season: { start: '11-01', end: '02-29' } },
  ]);
});

test('wraps a day range around the end of the week', () => {
  assert.deepEqual(parseWeekdays('Wed, Sat-Mon'), [0, 1, 3, 6]);
});

for (const [text, expectedMessage] of [
  ['Tue 10-5', /"10-5" is ambiguous/],
  ['Tue 10:00-5:00', /"10:00-5:00" is ambiguous/],
  ['Tue 10:00-05:00', /is ambiguous/],
  ['Tue 01:00-05:00', /is ambiguous/],
  ['Tue 7:00-8:00', /is ambiguous/],
  ['Tue 8-9pm', /is ambiguous/],
  ['Tue 10am-5', /is ambiguous/],
  ['Tue 5pm-10am', /does not close after it opens/],
  ['Tue 10:00-25:00', /"25:00" is not a time/],
  ['Tue 10:60-17:00', /"10:60" is not a time/],
  ['Tux 10am-5pm', /"tux" is not a day/],
  ['First Friday 5pm-9pm', /"first friday" is not a day/],
  ['10am-5pm', /has no days/],
  ['Tue-Sat', /has no time range/],
  ['Daily 10am-5pm except Monday', /"except monday" has no time range/],
  ['Daily 10am-5pm; Sun 12pm-5pm', /overlaps other times/],
  ['Mon closed', /no opening times/],
  ['Feb 30-Oct 31: Daily 10am-5pm', /is not a season/],
  ['May 1-Oct 31: Daily 10am-5pm | Sat 10am-4pm', /Start every "\|" group with a season/],
  ['May 1-Oct 31: Daily 10am-5pm | Oct 31-Apr 30: Sat 1-4pm', /Two seasons include 10-31/],
]) {
  test(`rejects "${text}"`, () => {
    assert.throws(() => parseHours(text), expectedMessage);
  });
}

test('returns valid windows or throws a CellError for any token sequence', () => {
  const tokens = 'Mon_Sat_-_ _;_,_|_:_10_5_17:00_24:00_am_pm_noon_closed_May 1_10am-5pm'.split('_');
  const property = fc.property(fc.array(fc.constantFrom(...tokens)), (sequence) => {
    try {
      for (const { open, close } of parseHours(sequence.join(''))) {
        assert.match(`${open}${close}`, /^(?:(?:[01]\d|2[0-3]):[0-5]\d){2}$/);
      }
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
    }
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
