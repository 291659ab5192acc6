import { DATASET_SCHEMA_VERSION, datasetSchema, museumSchema } from './datasetSchema.js';

function createRecord(overrides) {
  return {
    id: 'm-102',
    name: 'City Science Hall',
    city: 'Dayton',
    lat: 39.76,
    lon: -84.19,
    timeZone: 'America/New_York',
    programs: ['ASTC'],
    updatedAt: '2024-05-01',
    ...overrides,
  };
}

function createDataset(overrides) {
  return {
    schemaVersion: DATASET_SCHEMA_VERSION,
    dataVersion: '2027-01-09T00:00:00.000Z',
    museums: [createRecord()],
    ...overrides,
  };
}

function createHours(overrides) {
  return { hours: [{ weekday: 2, open: '10:00', close: '17:00', ...overrides }] };
}

function getIssuePaths(schema, input) {
  return schema.safeParse(input).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('museumSchema', () => {
  test('fills in the fields that a minimal record lacks', () => {
    expect(museumSchema.parse(createRecord())).toMatchObject({
      address: '',
      region: '',
      country: '',
      category: 'other',
      locationPrecision: 'building',
      benefits: [],
      exclusions: [],
      hours: [],
      appointmentOnly: [],
      closures: [],
    });
  });

  test('reads exclusionRadiusKm as one home museum exclusion per program', () => {
    const record = createRecord({ programs: ['NARM', 'ROAM'], exclusionRadiusKm: 40 });

    expect(museumSchema.parse(record).exclusions).toEqual([
      { program: 'NARM', radiusKm: 40, origins: ['homeMuseum'] },
      { program: 'ROAM', radiusKm: 40, origins: ['homeMuseum'] },
    ]);
  });

  test('keeps listed exclusions beside exclusionRadiusKm', () => {
    const exclusions = [{ program: 'ASTC', radiusKm: 145, origins: ['residence'] }];

    const museum = museumSchema.parse(createRecord({ exclusions, exclusionRadiusKm: 40 }));

    expect(museum.exclusions.map(({ radiusKm }) => radiusKm)).toEqual([145, 40]);
  });

  test('returns its own output unchanged', () => {
    const museum = museumSchema.parse(createRecord({ exclusionRadiusKm: 40 }));

    expect(museumSchema.parse(museum)).toEqual(museum);
  });

  test.each([
    ['a window that ends after midnight', createHours({ open: '20:00', close: '01:00' })],
    ['a season that ends on a leap day', createHours({ season: { start: '11-01', end: '02-29' } })],
    ['an http URL with a query', { website: 'http://example.org/visit?id=1' }],
  ])('accepts %s', (_title, overrides) => {
    expect(getIssuePaths(museumSchema, createRecord(overrides))).toEqual([]);
  });

  test.each([
    [{ website: 'javascript:alert(1)' }, 'website'],
    [{ website: 'https://' }, 'website'],
    [{ website: 'https://example.org@example.com' }, 'website'],
    [{ hoursSourceUrl: 'ftp://example.org' }, 'hoursSourceUrl'],
    [{ timeZone: 'America/Dayton' }, 'timeZone'],
    [{ timeZone: undefined }, 'timeZone'],
    [{ lat: 91 }, 'lat'],
    [{ programs: ['AAM'] }, 'programs.0'],
    [{ exclusionRadiusKm: '40' }, 'exclusionRadiusKm'],
    [{ updatedAt: '2027-02-29' }, 'updatedAt'],
    [{ closures: [{ date: '2027-04-31' }] }, 'closures.0.date'],
    [{ appointmentOnly: [{ weekday: 7 }] }, 'appointmentOnly.0.weekday'],
    [createHours({ open: '9:00' }), 'hours.0.open'],
    [createHours({ close: '25:00' }), 'hours.0.close'],
    [createHours({ close: '10:00' }), 'hours.0'],
    [createHours({ season: { start: '02-30', end: '10-31' } }), 'hours.0.season.start'],
  ])('rejects %j', (overrides, expectedPath) => {
    expect(getIssuePaths(museumSchema, createRecord(overrides))).toEqual([expectedPath]);
  });
});

describe('datasetSchema', () => {
  test('accepts a dataset with one museum', () => {
    expect(getIssuePaths(datasetSchema, createDataset())).toEqual([]);
  });

  test.each([
    ['an empty museum list', { museums: [] }, 'museums'],
    ['a null museum', { museums: [null] }, 'museums.0'],
    ['duplicate ids', { museums: [createRecord(), createRecord()] }, 'museums.1.id'],
    ['an unknown schema version', { schemaVersion: 2 }, 'schemaVersion'],
    ['a data version that is not a timestamp', { dataVersion: 'latest' }, 'dataVersion'],
  ])('rejects %s', (_title, overrides, expectedPath) => {
    expect(getIssuePaths(datasetSchema, createDataset(overrides))).toEqual([expectedPath]);
  });
});
