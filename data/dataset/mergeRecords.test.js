import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { createCsv, createRow } from '../../test/support/rosterFixtures.js';
import { mergeRecords } from './mergeRecords.js';
import { parseCsvRecords } from './parseCsvRecords.js';

const NEWER_ROW = { updated_at: '2026-12-01' };
const OLDER_ROW = { updated_at: '2026-03-01' };

function parseRows(overrideList, filePath, isCatalog) {
  if (overrideList.length === 0) return [];
  return parseCsvRecords(createCsv(overrideList.map(createRow)), { filePath, isCatalog }).records;
}

function mergeRows(catalogRows, ...rosterRowLists) {
  const rowsWithIds = catalogRows.map((row) => ({ id: 'lakeside-il', ...row }));
  return mergeRecords({
    catalog: parseRows(rowsWithIds, 'museums.csv', true),
    rosters: rosterRowLists.map((rows) => parseRows(rows, 'roster.csv', false)),
  });
}

function getMuseum(...rowLists) {
  return mergeRows(...rowLists).museums.find(({ id }) => id.startsWith('lakeside'));
}

const getIds = (...rowLists) => mergeRows(...rowLists).museums.map(({ id }) => id);
const getRadii = (...rowLists) => getMuseum(...rowLists).exclusions.map(({ radiusKm }) => radiusKm);

describe('matching', () => {
  for (const [title, catalogRow, rosterRow] of [
    ['case, punctuation and a leading article', {}, { name: 'THE LAKESIDE MUSEUM, Inc.' }],
    ['an acronym suffix', {}, { name: 'Lakeside Museum (LSM)' }],
    ['an abbreviated city', { city: 'St. Charles' }, { city: 'Saint Charles', lat: '41.9' }],
    ['a name in other_names', { other_names: 'Harbor Gallery' }, { name: 'Harbor Gallery' }],
    ['another city name at the same site', {}, { city: 'Near South Side' }],
    [
      'a truncated city name',
      { city: 'Lakeside Park' },
      { city: 'Lakeside', lat: '38', location_precision: 'city' },
    ],
    ['a new name under the catalog id', {}, { id: 'lakeside-il', name: 'Harbor Gallery' }],
  ]) {
    test(`matches a roster row that differs by ${title}`, () => {
      assert.deepEqual(getIds([catalogRow], [rosterRow]), ['lakeside-il']);
    });
  }

  for (const [title, rosterRow] of [
    ['the same name in another city', { city: 'Evanston', lat: '42.05' }],
    ['the same name and city in another region', { region: 'IN' }],
    [
      'the same name in a similarly named city',
      { city: 'North Chicago', lat: '42.33', location_precision: 'city' },
    ],
    ['a second campus', { name: 'Lakeside Museum (Loop Campus)' }],
    ['another name at the same coordinates', { name: 'Lakeside Aquarium' }],
  ]) {
    test(`does not merge ${title}`, () => {
      assert.equal(getIds([{}], [rosterRow]).length, 2);
    });
  }

  test('skips a row that matches two catalog museums, with a warning', () => {
    const catalog = [
      { other_names: 'City Museums' },
      { id: 'harbor-il', name: 'Harbor Gallery', other_names: 'City Museums' },
    ];

    const { museums, warnings } = mergeRows(catalog, [{ name: 'City Museums' }]);

    assert.equal(museums.length, 2);
    assert.match(warnings[0], /line 2: "City Museums" matches lakeside-il and harbor-il/);
  });

  test('warns when matching rows are far apart', () => {
    assert.match(mergeRows([{}], [{ lat: '40.8663' }]).warnings[0], /111 km away/);
  });

  test('rejects two buildings with one name and city in a roster', () => {
    assert.throws(
      () => mergeRows([], [{}, { lat: '41.95' }]),
      /same name and city at another site/,
    );
  });

  test('rejects a repeated catalog id', () => {
    assert.throws(() => mergeRows([{}, { name: 'Other' }]), /line 3, column id.*line 2/);
  });

  test('rejects a repeated catalog museum', () => {
    assert.throws(() => mergeRows([{}, { id: 'other-il' }]), /line 3, column name.*line 2/);
  });

  test('rejects one roster id for two museums', () => {
    const rosters = [[{ id: 'm-1' }], [{ id: 'm-1', name: 'Other' }]];

    assert.throws(() => mergeRows([], ...rosters), /column id, value "m-1"/);
  });
});

describe('participation', () => {
  const OTHER_ROAM_ROW = { name: 'Other', programs: 'ROAM' };

  for (const [title, programs, roster, expectedPrograms] of [
    ['a newer roster adds a program', 'NARM', [{ ...NEWER_ROW, programs: 'ROAM' }], 'NARM ROAM'],
    [
      'a newer roster keeps a program that it does not cover',
      'NARM ASTC',
      [NEWER_ROW],
      'NARM ASTC',
    ],
    [
      'a newer roster removes a program that it covers',
      'NARM ROAM',
      [NEWER_ROW, OTHER_ROAM_ROW],
      'NARM',
    ],
    ['an older roster adds nothing', 'NARM', [{ ...OLDER_ROW, programs: 'ROAM' }], 'NARM'],
    ['the catalog wins a tie', 'NARM', [{ programs: 'NARM ROAM' }], 'NARM'],
  ]) {
    test(title, () => {
      assert.equal(getMuseum([{ programs }], roster).programs.join(' '), expectedPrograms);
    });
  }

  test('a roster that covers a program in Canada only keeps it in the US', () => {
    const canadianRow = { ...OTHER_ROAM_ROW, region: 'ON', country: 'CA' };

    const museum = getMuseum([{ programs: 'NARM ROAM' }], [NEWER_ROW, canadianRow]);

    assert.deepEqual(museum.programs, ['NARM', 'ROAM']);
  });

  test('a museum absent from a newer roster is kept and reported', () => {
    const { museums, unlistedRecords } = mergeRows([{}], [{ ...NEWER_ROW, name: 'Other' }]);

    assert.deepEqual([museums[0].programs, unlistedRecords[0].id], [['NARM'], 'lakeside-il']);
  });

  test('a newer roster confirms an unconfirmed listing', () => {
    const catalog = [{ programs: 'CAMM', unconfirmed_programs: 'CAMM' }];
    const roster = [{ ...NEWER_ROW, programs: 'CAMM' }];

    assert.equal(getMuseum(catalog).benefits[0].isUnconfirmed, true);
    assert.equal(getMuseum(catalog, roster).benefits[0].isUnconfirmed, undefined);
  });

  test('a newer roster replaces a radius', () => {
    assert.deepEqual(
      getRadii([{ narm_radius_mi: 50 }], [{ ...NEWER_ROW, narm_radius_mi: 15 }]),
      [24.14],
    );
  });

  test('a blank radius in a newer roster clears the radius', () => {
    assert.deepEqual(
      getRadii([{ narm_radius_mi: 15 }], [{ ...NEWER_ROW, narm_radius_mi: '' }]),
      [],
    );
  });

  test('a newer roster without restriction columns keeps the known restrictions', () => {
    const catalog = [{ narm_radius_mi: 15, narm_discretionary: 'yes' }];

    assert.deepEqual(getRadii(catalog, [NEWER_ROW]), [24.14, 80.467]);
  });

  test('a NARM roster does not clear the ASTC proof of residence', () => {
    const catalog = [{ programs: 'NARM ASTC', requires_proof_of_residence: 'yes' }];

    const museum = getMuseum(catalog, [{ ...NEWER_ROW, requires_proof_of_residence: '' }]);

    assert.equal(museum.requiresProofOfResidence, true);
  });

  test('duplicates in a roster combine their programs and keep the radius', () => {
    const roster = [{ ...OLDER_ROW, narm_radius_mi: 15 }, {}, { ...NEWER_ROW, programs: 'ROAM' }];

    assert.deepEqual(getMuseum([], roster).programs, ['NARM', 'ROAM']);
    assert.deepEqual(getRadii([], roster), [24.14]);
  });

  test('a permanently closed catalog museum stays out of a newer roster', () => {
    const closedRow = { permanently_closed: 'yes', lat: '', lon: '', programs: '' };

    assert.deepEqual(getIds([closedRow], [NEWER_ROW]), []);
  });

  test('a catalog museum with an omitted_reason stays out of a newer roster', () => {
    const omittedRow = { omitted_reason: 'Closed for renovation.', lat: '', lon: '', programs: '' };

    assert.deepEqual(getIds([omittedRow], [NEWER_ROW]), []);
  });

  test('only a newer roster closes a catalog museum', () => {
    assert.deepEqual(getIds([{}], [{ ...NEWER_ROW, permanently_closed: 'yes' }]), []);
    assert.deepEqual(getIds([{}], [{ ...OLDER_ROW, permanently_closed: 'yes' }]), ['lakeside-il']);
  });
});

describe('details', () => {
  test('catalog details win over a newer roster', () => {
    const rosterRow = { ...NEWER_ROW, address: '2 OAK ST', lat: '41.87' };

    const { address, lat } = getMuseum([{ address: '1 Lake St' }], [rosterRow]);

    assert.deepEqual([address, lat], ['1 Lake St', 41.8663]);
  });

  test('a blank catalog phone stays blank', () => {
    assert.equal(getMuseum([{}], [{ ...NEWER_ROW, phone: '3129227827' }]).phone, undefined);
  });

  test('an older roster fills in a blank phone of a newer roster', () => {
    assert.equal(getMuseum([], [NEWER_ROW], [{ phone: '3129227827' }]).phone, '(312) 922-7827');
  });

  test('a roster supplies the hours that the catalog lacks', () => {
    const source = { hours_source_url: 'example.org', hours_updated_at: '2026-01-17' };

    assert.deepEqual(getMuseum([{}], [{ ...source, hours: 'Tue 10am-5pm' }]).hours, [
      { weekday: 2, open: '10:00', close: '17:00' },
    ]);
  });

  test('the closures of the catalog and a roster are combined', () => {
    const catalog = [{ closures: '2027-03-02 (Gala)' }];
    const roster = [{ closures: '2027-03-01 to 2027-03-02' }];

    assert.deepEqual(getMuseum(catalog, roster).closures, [
      { date: '2027-03-01' },
      { date: '2027-03-02', note: 'Gala' },
    ]);
  });

  test('building coordinates win over a newer city centroid', () => {
    const cityRow = { ...NEWER_ROW, location_precision: 'city', lat: '41.85' };

    assert.equal(getMuseum([], [{}], [cityRow]).lat, 41.8663);
  });

  test('the time zone is exact beside a zone border', () => {
    const yumaRow = { city: 'Yuma', region: 'AZ', lat: '32.7253', lon: '-114.6244' };

    assert.equal(getMuseum([yumaRow]).timeZone, 'America/Phoenix');
  });
});

describe('probable duplicates', () => {
  const DUPLICATE_ROW = { name: 'Lakeside Museum at Loyola', programs: 'NARM ROAM' };

  function listUnconfirmedListings(catalogRows, rosterRows) {
    return mergeRows(catalogRows, rosterRows).museums.flatMap(({ name, benefits }) =>
      benefits.filter(({ isUnconfirmed }) => isUnconfirmed).map(({ program }) => [name, program]),
    );
  }

  for (const restriction of [{ narm_radius_mi: 15 }, { narm_discretionary: 'yes' }]) {
    test(`marks a roster listing that lacks its duplicate's ${Object.keys(restriction)}`, () => {
      assert.deepEqual(listUnconfirmedListings([restriction], [DUPLICATE_ROW]), [
        ['Lakeside Museum at Loyola', 'NARM'],
      ]);
    });
  }
});

describe('determinism', () => {
  test('a generated id does not depend on other rows or on spelling', () => {
    const roster = [{ name: 'Other' }, { name: 'The LAKESIDE Museum', lat: '41.9' }];

    assert.equal(getMuseum([], [{}]).id, 'lakeside-museum-il-2bff46');
    assert.equal(getMuseum([], roster).id, 'lakeside-museum-il-2bff46');
  });

  test('the result does not depend on the row order', () => {
    const rows = [
      { phone: '3129227827' },
      { phone: '3129227828', programs: 'ROAM', roam_radius_mi: 25 },
      { name: 'The Lakeside Museum', location_precision: 'city' },
      { city: 'Evanston', lat: '42.05' },
      { name: 'Other' },
    ];
    const expectedMuseums = mergeRows([], rows).museums;
    const property = fc.property(fc.shuffledSubarray(rows, { minLength: rows.length }), (roster) =>
      assert.deepEqual(mergeRows([], roster).museums, expectedMuseums),
    );

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
