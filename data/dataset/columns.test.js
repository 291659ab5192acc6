import assert from 'node:assert/strict';
import { test } from 'node:test';

import { COLUMN_PARSERS } from './columns.js';
import { CellError } from './errors.js';

function parseCell(column, text, country = 'US') {
  return COLUMN_PARSERS[column](text, { country });
}

for (const [column, spellings, expectedValue] of [
  ['lon', ['-87.6068', '-87,6068', '−87.6068°', '-8.76068E+01'], -87.6068],
  ['region', ['IL', 'il', 'Illinois'], 'IL'],
  ['country', ['us', 'U.S.A.', 'United States'], 'US'],
  ['programs', ['NARM ROAM', 'roam, narm', 'NARM/ROAM', 'NARM and ROAM'], ['NARM', 'ROAM']],
  ['narm_radius_mi', ['15', '15,0', '15 mi'], 15],
  ['permanently_closed', ['yes', 'TRUE', 'Y', '1'], true],
  ['permanently_closed', ['No', 'FALSE', '0'], false],
  ['category', ['Art'], 'art'],
  ['other_names', ['MSI; Science Hall;'], ['MSI', 'Science Hall']],
  [
    'phone',
    ['3129227827', '312.922.7827', '+1 (312) 922-7827', 'tel:312-922-7827', '312-922-7827 x12'],
    '(312) 922-7827',
  ],
  ['phone', ['+52 55 5553 6233'], '+52 55 5553 6233'],
  ['website', ['example.org', 'HTTPS://Example.org/'], 'https://example.org/'],
  [
    'updated_at',
    ['2026/9/23', '9/23/2026', '23.09.2026', 'Sept 23, 2026', '23-Sep-2026', '2026-09-23 00:00:00'],
    '2026-09-23',
  ],
]) {
  for (const text of spellings) {
    test(`parses ${column} "${text}"`, () => {
      assert.deepEqual(parseCell(column, text), expectedValue);
    });
  }
}

for (const [column, invalidTexts] of Object.entries({
  id: ['Adler Planetarium', '17'],
  lat: ['91', 'NaN', '41.8 N', '0x10'],
  region: ['XX', 'ON'],
  country: ['America'],
  programs: ['AAM', 'NARM**', ','],
  narm_radius_mi: ['-15', '24 km'],
  narm_discretionary: ['maybe'],
  omitted_reason: ['No', 'yes'],
  phone: ['922-7827', '3.12923E+09', '312-922-ARTS'],
  website: ['javascript:alert(1)', 'ftp://example.org', 'info@example.org', 'a.org/ b.org', 'none'],
  updated_at: ['01/02/2026', '9/23/26', '2026-02-30', '46288'],
})) {
  for (const text of invalidTexts) {
    test(`rejects ${column} "${text}"`, () => {
      assert.throws(() => parseCell(column, text), CellError);
    });
  }
}

for (const column of ['name', 'city']) {
  test(`rejects a ${column} of 121 characters`, () => {
    assert.throws(() => parseCell(column, 'a'.repeat(121)), CellError);
  });
}

test('keeps any region outside the US and Canada', () => {
  assert.equal(parseCell('region', 'Jalisco', 'MX'), 'Jalisco');
});
