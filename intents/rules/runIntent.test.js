import {
  ASTC_EXCLUSION,
  CHICAGO,
  createDataset,
  createHours,
  createMembership,
  createMuseum,
  DENVER,
  MILWAUKEE,
  moveNorth,
  NOW,
} from '../../test/support/fixtures.js';
import {
  buildIntentBundle,
  createLocationReading,
  createRequestJson,
  loadIntentBundle,
} from '../../test/support/intentFixtures.js';
import { UNKNOWN_MUSEUM_REPLY } from './museumEntities.js';
import { serializeSnapshot } from './snapshot.js';

const MUSEUM_ID = 'lakeside-gallery';

const runIntent = loadIntentBundle(buildIntentBundle());

function runAction(request, { museums = [createMuseum()], ...snapshot } = {}) {
  const snapshotJson = serializeSnapshot({
    memberships: [createMembership()],
    units: 'km',
    ...snapshot,
  });
  const datasetJson = JSON.stringify(createDataset(museums));
  return JSON.parse(runIntent(createRequestJson(request), snapshotJson, datasetJson));
}

function createMuseumsAt(distancesKm) {
  return distancesKm.map((distanceKm) =>
    createMuseum({
      id: `${distanceKm}-km`,
      name: `Hall ${distanceKm}`,
      ...moveNorth(CHICAGO, distanceKm),
    }),
  );
}

function createNamedMuseums(names) {
  return names.map((name) => createMuseum({ id: name, name }));
}

const getIds = ({ value }) => value.map(({ id }) => id);

test.each([
  ['the app has never been opened', 'null', 'null'],
  ['the snapshot has another version', '{"version":0}', '{"museums":[]}'],
  ['the dataset is missing', serializeSnapshot({ memberships: [] }), 'null'],
])('asks for the app when %s', (_title, snapshotJson, datasetJson) => {
  const requestJson = createRequestJson({ action: 'markVisited', museumId: MUSEUM_ID });

  expect(JSON.parse(runIntent(requestJson, snapshotJson, datasetJson))).toEqual({
    reply: 'Open Rotunda to finish setting up, then try again.',
  });
});

test.each(['markVisited', 'rate', 'checkCoverage'])('%s refuses an unknown museum', (action) => {
  const response = runAction({ action, museumId: 'removed-museum', stars: 3 });

  expect(response).toEqual({ reply: UNKNOWN_MUSEUM_REPLY });
});

describe('checkIn', () => {
  test('records a visit to the nearest museum within 500 m', () => {
    const museums = createMuseumsAt([0.4, 0.2]);

    const response = runAction(
      { action: 'checkIn', location: createLocationReading() },
      { museums },
    );

    expect(response.reply).toBe('Checked in at Hall 0.2');
    expect(JSON.parse(response.mutationFile.content)).toEqual({
      type: 'recordVisit',
      id: 'request-1',
      performedAt: '2027-01-08T18:00:00.000Z',
      museum: { id: '0.2-km', name: 'Hall 0.2', timeZone: 'America/Chicago' },
    });
  });

  test('never chooses a museum that is located only by its city', () => {
    const museums = [createMuseum({ locationPrecision: 'city' })];

    const response = runAction(
      { action: 'checkIn', location: createLocationReading() },
      { museums },
    );

    expect(response).toEqual({ reply: 'No participating museum nearby' });
  });

  test.each([
    [
      '501 m away',
      createLocationReading(moveNorth(CHICAGO, 0.501)),
      'No participating museum nearby',
    ],
    ['61 s old', createLocationReading({ timestampMs: NOW - 61_000 }), "couldn't be found"],
    ['accurate to 3 km', createLocationReading({ accuracyM: 3000 }), "isn't precise enough"],
    ['invalid', createLocationReading({ accuracyM: -1 }), "couldn't be found"],
    ['unavailable', { status: 'unavailable' }, "couldn't be found"],
    ['refused in the background', { status: 'requiresForeground' }, "while it's closed"],
    ['denied', { status: 'denied' }, "isn't allowed to use your location"],
  ])('records nothing when the location is %s', (_title, location, expectedReply) => {
    const response = runAction({ action: 'checkIn', location });

    expect(response).toEqual({ reply: expect.stringContaining(expectedReply) });
  });
});

test('markVisited names the museum and its city', () => {
  const { reply } = runAction({ action: 'markVisited', museumId: MUSEUM_ID });

  expect(reply).toBe('Marked Lakeside Gallery in Chicago as visited today.');
});

describe('rate', () => {
  test('repeats the rating', () => {
    const { reply } = runAction({ action: 'rate', museumId: MUSEUM_ID, stars: 1 });

    expect(reply).toBe('Rated Lakeside Gallery in Chicago 1 star.');
  });

  test.each([0, 6, -1, 3.5])('refuses %p stars', (stars) => {
    const response = runAction({ action: 'rate', museumId: MUSEUM_ID, stars });

    expect(response).toEqual({ reply: 'Choose a rating from 1 to 5 stars.' });
  });
});

describe('getNearbyMuseums', () => {
  const request = { action: 'getNearbyMuseums', limit: 4, location: createLocationReading() };

  test('returns the nearest museums up to the limit', () => {
    const response = runAction(request, { museums: createMuseumsAt([5, 1, 4, 2, 3]) });

    expect(getIds(response)).toEqual(['1-km', '2-km', '3-km', '4-km']);
  });

  test('returns the fields that MuseumEntity.swift decodes', () => {
    expect(runAction(request).value).toEqual([
      {
        id: MUSEUM_ID,
        name: 'Lakeside Gallery',
        locality: 'Chicago, IL',
        address: '1 Example Street',
        openStatus: 'Hours not listed',
        distance: '0.0 km',
      },
    ]);
  });

  test("speaks distance in the user's units, coverage and open status", () => {
    const museums = [createMuseum({ ...moveNorth(CHICAGO, 8), hours: createHours() })];

    const { reply } = runAction(request, { museums, units: 'mi' });

    expect(reply).toBe('Lakeside Gallery is 5.0 mi away. Covered. Open until 5 PM.');
  });

  test('does not speak a conditional result as covered', () => {
    const benefits = [{ program: 'NARM', text: 'Member admission.', isUnconfirmed: true }];

    const { reply } = runAction(request, { museums: [createMuseum({ benefits })] });

    expect(reply).toContain('May be covered.');
  });

  test('speaks three museums and counts the rest', () => {
    const { reply } = runAction(request, { museums: createMuseumsAt([1, 2, 3, 4]) });

    expect(reply.split('\n').slice(3)).toEqual(['And 1 more.']);
  });

  test.each([0, 26])('refuses the limit %p', (limit) => {
    expect(runAction({ ...request, limit })).toEqual({ reply: 'Ask for 1 to 25 museums.' });
  });

  test('refuses without a location', () => {
    const response = runAction({ ...request, location: { status: 'unavailable' } });

    expect(response).toEqual({ reply: expect.stringContaining("couldn't be found") });
  });
});

describe('checkCoverage', () => {
  const museums = [createMuseum({ programs: ['ASTC'], exclusions: [ASTC_EXCLUSION] })];
  const membership = createMembership({ programs: ['ASTC'] });

  test.each([
    ['covered', { residence: DENVER }, 'Covered', false, 'is honoured here through ASTC'],
    ['conditional', {}, 'Covered', true, "Your home ZIP code or town isn't known yet"],
    ['excluded', { residence: moveNorth(MILWAUKEE, -50) }, 'Excluded', false, "isn't honoured"],
    [
      'expired',
      { memberships: [{ ...membership, expiry: '2027-01-07' }] },
      'NotCovered',
      false,
      'expired on Jan 7, 2027',
    ],
    [
      'notCovered',
      { memberships: [createMembership()] },
      'NotCovered',
      false,
      'honours ASTC cards',
    ],
    ['unknown', { memberships: [] }, 'NotCovered', false, 'Add your membership'],
  ])(
    'reports the status %s with its reason',
    (_title, state, status, needsConfirmation, reason) => {
      const response = runAction(
        { action: 'checkCoverage', museumId: MUSEUM_ID },
        { museums, memberships: [membership], ...state },
      );

      expect(response).toEqual({
        reply: expect.stringContaining(reason),
        value: { status, needsConfirmation, reason: expect.stringContaining(reason) },
      });
    },
  );
});

describe('museum queries', () => {
  const museums = createNamedMuseums([
    'Saint Louis Science Center',
    'Harbor Science Hall',
    'Gettysburg Heritage Museum',
    'March Field Air Museum',
  ]);

  test.each([
    'St. Louis Science Centre',
    'the saint louis science center',
    'Saint Louis Science Center in Chicago',
  ])('resolves %p to one museum', (query) => {
    const response = runAction({ action: 'searchMuseums', query }, { museums });

    expect(getIds(response)).toEqual(['Saint Louis Science Center']);
  });

  test('returns every candidate of an ambiguous name, for Siri to offer', () => {
    const response = runAction({ action: 'searchMuseums', query: 'science' }, { museums });

    expect(getIds(response).sort()).toEqual([
      ':no-match',
      'Harbor Science Hall',
      'Saint Louis Science Center',
    ]);
  });

  test('refuses an unlisted name', () => {
    const response = runAction({ action: 'searchMuseums', query: 'Louvre' }, { museums });

    expect(response).toEqual({ reply: UNKNOWN_MUSEUM_REPLY });
  });

  test.each([
    ['Getty', 'Gettysburg Heritage Museum'],
    ['Hermitage Museum', 'Gettysburg Heritage Museum'],
    ['the Field Museum', 'March Field Air Museum'],
    ['Heritage Museum', 'Gettysburg Heritage Museum'],
    ['March Field', 'March Field Air Museum'],
    ['Science Center in Chicago', 'Saint Louis Science Center'],
  ])('requires disambiguation for the only partial match of %p', (query, expectedId) => {
    const response = runAction({ action: 'searchMuseums', query }, { museums });

    expect(getIds(response)).toEqual([expectedId, ':no-match']);
  });

  test.each(['markVisited', 'rate', 'checkCoverage'])(
    '%s refuses "A different museum"',
    (action) => {
      const [museumId] = getIds(runAction({ action: 'getMuseums', museumIds: [':no-match'] }));

      expect(museumId).toBe(':no-match');
      expect(runAction({ action, museumId, stars: 3 })).toEqual({ reply: UNKNOWN_MUSEUM_REPLY });
    },
  );

  test('returns no museums for a blank query', () => {
    expect(runAction({ action: 'searchMuseums', query: ' ' }, { museums }).value).toEqual([]);
  });

  test('omits the ids that the dataset no longer has', () => {
    const request = { action: 'getMuseums', museumIds: ['removed-museum', 'Harbor Science Hall'] };

    expect(getIds(runAction(request, { museums }))).toEqual(['Harbor Science Hall']);
  });
});
