import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCsv, createRow } from '../../test/support/rosterFixtures.js';
import { parseCsvRecords } from './parseCsvRecords.js';

const CLEAN_CSV = createCsv([createRow()]);
const [HEADER, ROW] = CLEAN_CSV.split('\n');

function parseRoster(text) {
  return parseCsvRecords(text, { filePath: 'roster.csv', isCatalog: false });
}

for (const [title, text] of Object.entries({
  'a byte order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
  'semicolons, decimal commas and a title row': `Members, fall 2026;;\n${createCsv(
    [createRow({ lat: '41,8663', lon: '-87,6068' })],
    { delimiter: ';' },
  )}`,
  tabs: createCsv([createRow()], { delimiter: '\t' }),
  'uppercase column names with spaces': `${HEADER.toUpperCase().replaceAll('_', ' ')}\n${ROW}`,
  'column aliases': CLEAN_CSV.replace('region', 'State').replace('lat,lon', 'Latitude,Longitude'),
  'blank rows': `\n${HEADER}\n,,,\n\n${ROW}\n , \n`,
  'padded cells': `${HEADER}\n${ROW.replaceAll(',', '\u00a0, ')}`,
  'a repeated header row': `${CLEAN_CSV}\n${HEADER}`,
  'an unknown column': createCsv([createRow({ contact: 'Front desk' })]),
})) {
  test(`reads a file with ${title}`, () => {
    const summaries = parseRoster(text).records.map(({ name, region, lat, lon, updatedAt }) =>
      [name, region, lat, lon, updatedAt].join('|'),
    );

    assert.deepEqual(summaries, ['Lakeside Museum|IL|41.8663|-87.6068|2026-09-23']);
  });
}

test('reports file, line, column, value and fix for every invalid cell', () => {
  const hoursSource = { hours_source_url: 'example.org', hours_updated_at: '2026-01-17' };
  const text = createCsv([
    createRow({ description: 'First line\nsecond line' }),
    createRow({ ...hoursSource, hours: 'Tue 10-5' }),
    createRow({ updated_at: '01/02/2026' }),
  ]);

  assert.throws(() => parseRoster(`Title\n\n${text}`), {
    errorMessages: [
      'roster.csv, line 6, column hours, value "Tue 10-5": "10-5" is ambiguous. ' +
        'Write times such as 10:00-17:00 or 10am-5pm.',
      'roster.csv, line 7, column updated_at, value "01/02/2026": The date is ambiguous. ' +
        'Write 2026-01-02 or 2026-02-01.',
    ],
  });
});

test('reports a missing column once', () => {
  const text = createCsv([createRow(), createRow()]).replace('updated_at', 'checked');

  assert.throws(() => parseRoster(text), {
    errorMessages: ['roster.csv, line 1: the header lacks the column updated_at. Add it.'],
  });
});

for (const [title, overrides, expectedMessage] of [
  ['a blank required cell', { lat: '' }, /column lat, value "": The cell is required/],
  ['a longitude without its sign', { lon: '87.6' }, /column lon.*outside US/],
  ['a radius for an unlisted program', { ahs_radius_mi: '90' }, /Add AHS to programs/],
  ['an unconfirmed unlisted program', { unconfirmed_programs: 'CAMM' }, /Add CAMM to programs/],
  ['an invalid radius', { narm_radius_mi: 'fifteen' }, /column narm_radius_mi/],
  ['hours without a source', { hours: 'Tue 10am-5pm' }, /lacks the column hours_source_url/],
]) {
  test(`rejects ${title}`, () => {
    assert.throws(() => parseRoster(createCsv([createRow(overrides)])), expectedMessage);
  });
}

for (const [title, text, expectedMessage] of [
  ['a file without a header', ROW, /no header/],
  ['a repeated column', `${HEADER},Name\n${ROW},Other`, /column name repeats/],
  ['an unquoted delimiter', `${HEADER}\nArt, ${ROW}`, /line 2: the row has 10 cells/],
  ['an unterminated quotation mark', `${CLEAN_CSV}\n"${ROW}`, /line 3: Quoted field/],
  ['a footnote row', `${CLEAN_CSV}\nEnd of list`, /line 3: the row has only "End of list"/],
]) {
  test(`rejects ${title}`, () => {
    assert.throws(() => parseRoster(text), expectedMessage);
  });
}

test('omits an invalid phone from a roster with a warning', () => {
  const { records, warnings } = parseRoster(createCsv([createRow({ phone: '922-7827' })]));

  assert.equal(records[0].phone, undefined);
  assert.match(warnings[0], /^roster.csv, line 2, column phone, value "922-7827".*Value omitted/);
});

test('warns about a misspelled radius column of a listed program', () => {
  const { warnings } = parseRoster(createCsv([createRow({ programs: 'NARM ASTC', radius: 15 })]));

  assert.deepEqual(warnings, [
    'roster.csv, line 1: the header lacks the column narm_radius_mi, so a museum that only this ' +
      'file lists has no exclusion radius.',
  ]);
});

test('rejects an invalid phone in the catalog', () => {
  const text = createCsv([createRow({ id: 'lakeside-il', phone: '922-7827' })]);

  assert.throws(
    () => parseCsvRecords(text, { filePath: 'museums.csv', isCatalog: true }),
    /column phone/,
  );
});

test('treats a blank location_precision as city', () => {
  const { records } = parseRoster(createCsv([createRow({ location_precision: '' })]));

  assert.equal(records[0].locationPrecision, 'city');
});
