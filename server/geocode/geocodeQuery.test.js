import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getDistanceKm } from '../../common/rules/geometry.js';
import { NAMED_AREAS, TOWN_ALIASES } from '../../data/gazetteer/aliases.js';
import { loadGazetteer } from './gazetteer.js';
import { geocodeQuery } from './geocodeQuery.js';

const ROUND_TRIP_SAMPLE_INTERVAL = 20;

const QUERIES_BY_EXPECTED_LABEL = {
  'Chicago, IL': [
    'chic',
    'CHICAGO',
    'chicago il',
    'Chicago, Ill.',
    'Chicago, Illinois, United States',
    'Chciago',
    'Chicago, Illinios',
    'downtown chicago',
    'chicago area',
    'the greater Chicago metro area',
    'Chicago, IL 606',
    'Hyde Park, Chicago, IL',
    '233 S Wacker Dr Chicago IL',
    '233 S Wacker Dr, Suite 4, Chicago',
    '12 Main St North, Chicago, IL',
    '10001 S Halsted St, Chicago, IL',
    'Chicago, IL 00000',
  ],
  'Chicago, IL 60601': [
    '60601',
    '60601-1234',
    '606011234',
    '６０６０１',
    '60601, USA',
    '60601 Chicago, IL',
    'Chicago IL 60601',
    '201 E Randolph St 60601',
  ],
  'Toronto, ON M5V': ['m5v3l9', 'M5V 3L9', 'M5V', '290 Bremner Blvd, Toronto, ON M5V 3L9, Canada'],
  'Helena, MT 59601': ['MT 59601'],
  'Helena, MT': ['Helena, MT, USA'],
  'Washington, DC': ['Washington', 'Washington DC', 'washington, d.c.'],
  'New York, NY': ['new york', 'N.Y.C.'],
  'Portland, OR': ['Portland'],
  'Portland, ME': ['Portland, Maine', 'portland me', 'Portland, Mai'],
  'Toronto, ON': ['Toronto, CA'],
  'Wausau, WI': ['waus'],
  'Maui, HI': ['maui', 'Maui, Hawaii'],
  Massachusetts: ['MA, USA'],
  'London, ON': ['London, Canada'],
  'Richmond, CA': ['Richmond, CA'],
  'St. Louis, MO': ['st louis', 'Saint Louis'],
  'Fort Worth, TX': ['Ft. Worth', 'ft w'],
  'Winston-Salem, NC': ['winston salem', 'Winston-Salem, N. Carolina'],
  'Montréal, QC': ['montreal', 'Montre\u0301al, Québec'],
  'Cincinnati, OH': ['Cincinatti'],
  'Monterrey, Nuevo León': ['Monterrey, NL', 'monterrey mexico'],
  'Ciudad Juárez, Chihuahua': ['Juarez'],
  'Mill Run, PA': ['Mill Run PA'],
  'Almonte, ON': ['Almonte K0A 1A0'],
  'Whitehall, PA 18052': ['1 Main St, Whitehall, Pennsylvania 18052'],
  'New Mexico': ['new mexico', 'New Mexico, USA'],
  Indiana: ['Indiana'],
};

const gazetteer = loadGazetteer();

function getLabels(query) {
  return geocodeQuery(gazetteer, query).map((result) => result.label);
}

describe('ranking', () => {
  for (const [expectedLabel, queries] of Object.entries(QUERIES_BY_EXPECTED_LABEL)) {
    for (const query of queries) {
      test(`ranks ${expectedLabel} first for "${query}"`, () => {
        assert.equal(getLabels(query)[0], expectedLabel);
      });
    }
  }

  test('resolves every alias to its town', () => {
    for (const [label, aliases] of Object.entries(TOWN_ALIASES)) {
      for (const alias of aliases) assert.equal(getLabels(alias)[0], label);
    }
  });

  test('resolves every name of a named area to that area', () => {
    for (const names of Object.values(NAMED_AREAS)) {
      for (const name of names) assert.equal(getLabels(name)[0]?.split(',')[0], names[0]);
    }
  });

  test('ranks an entry first for its own label', () => {
    const entries = [...gazetteer.nameIndex.values(), ...gazetteer.postalIndex.values()].flat();
    const labels = entries
      .filter((entry, index) => entry.kind === 'region' || index % ROUND_TRIP_SAMPLE_INTERVAL === 0)
      .map((entry) => entry.label);

    assert.deepEqual(
      labels.filter((label) => getLabels(label)[0] !== label),
      [],
    );
  });
});

describe('results', () => {
  test('returns at most 8 results', () => {
    assert.equal(getLabels('Springfield').length, 8);
  });

  for (const [query, expectedKind] of [
    ['Chicago', 'town'],
    ['60601', 'postalCode'],
    ['Illinois', 'region'],
    ['Long Island', 'region'],
    ['K0A 1A0', 'region'],
  ]) {
    test(`gives "${query}" the kind ${expectedKind}`, () => {
      assert.equal(geocodeQuery(gazetteer, query)[0].kind, expectedKind);
    });
  }

  for (const [query, expectedAreaCode] of [
    ['Texas', 'US-TX'],
    ['CA', 'US-CA'],
    ['Ontario, Canada', 'CA-ON'],
    ['Canada', 'CA'],
    ['U.S.A.', 'US'],
    ['México', 'MX'],
    ['Chicago', undefined],
    ['K0A 1A0', undefined],
  ]) {
    test(`gives "${query}" the areaCode ${expectedAreaCode}`, () => {
      assert.equal(geocodeQuery(gazetteer, query)[0].areaCode, expectedAreaCode);
    });
  }

  for (const query of [
    'zzzzqq',
    '!!!',
    '北京',
    'Paris, France',
    '6060',
    '10001 Main St',
    '44101 Mexico',
  ]) {
    test(`returns no result for "${query}"`, () => {
      assert.deepEqual(getLabels(query), []);
    });
  }
});

describe('postal code coordinates', () => {
  test('ranks the typed town above a distant ZIP code', () => {
    assert.deepEqual(getLabels('Chicago, IL 90210'), ['Chicago, IL', 'Beverly Hills, CA 90210']);
  });

  for (const code of ['09001', 'H0H 0H0', 'V9G 1A1', 'B2J 1A1', 'E1H 1A1']) {
    test(`omits ${code}, whose source point is missing or wrong`, () => {
      assert.deepEqual(getLabels(code), []);
    });
  }

  for (const [query, expectedPoint] of [
    ['92173', { lat: 32.555, lon: -117.044 }],
    ['92143', { lat: 32.555, lon: -117.044 }],
    ['99615', { lat: 57.79, lon: -152.407 }],
    ['K1N 6N5', { lat: 45.423, lon: -75.683 }],
  ]) {
    test(`locates ${query} within 10 km of its addresses`, () => {
      assert.ok(getDistanceKm(geocodeQuery(gazetteer, query)[0], expectedPoint) < 10);
    });
  }
});

describe('isUnambiguous', () => {
  const getUnambiguousLabel = (query) =>
    geocodeQuery(gazetteer, query).find((place) => place.isUnambiguous)?.label;

  for (const [query, expectedLabel] of [
    ['Saint Louis MO', 'St. Louis, MO'],
    ['Ft. Wayne, Ind.', 'Fort Wayne, IN'],
    ['Lacrosse WI', 'La Crosse, WI'],
    ['NYC', 'New York, NY'],
    ['Bronx NY', 'The Bronx, NY'],
    ['Chicago', 'Chicago, IL'],
    ['Springfield, Illinois', 'Springfield, IL'],
    ['12 Main St, Dayton, OH', 'Dayton, OH'],
    ['Almonte ON K0A 1A0', 'Almonte, ON'],
    ['53202', 'Milwaukee, WI 53202'],
  ]) {
    test(`is set for ${query}`, () => assert.equal(getUnambiguousLabel(query), expectedLabel));
  }

  for (const [description, query] of [
    ['a shared name', 'Springfield'],
    ['a name shared with a state', 'New York'],
    ['a misspelling', 'Milwakee'],
    ['a prefix', 'Milwauke'],
    ['a different state code', 'Indianapolis OH'],
    ['a contradictory postal code', 'Dayton OH 90210'],
  ]) {
    test(`is not set for ${description}`, () =>
      assert.equal(getUnambiguousLabel(query), undefined));
  }
});
