import {
  ASTC_EXCLUSION,
  CHICAGO,
  createMembership,
  createMuseum,
  DENVER,
  MILWAUKEE,
  moveNorth,
  NOW,
} from '../../test/support/fixtures.js';
import { getCoverage } from './coverage.js';

const SCIENCE_CENTER = createMuseum({ programs: ['ASTC'], exclusions: [ASTC_EXCLUSION] });
const RADIUS_KM = ASTC_EXCLUSION.radiusKm;

function createAstcMembership(home, overrides) {
  return createMembership({
    programs: ['ASTC'],
    homeLat: home.lat,
    homeLon: home.lon,
    ...overrides,
  });
}

function getStatus(museum, membership, residence = DENVER) {
  return getCoverage({ museum, memberships: [membership], residence, now: NOW }).status;
}

describe('programs', () => {
  test('is unknown without a membership', () => {
    expect(getCoverage({ museum: createMuseum(), memberships: [], now: NOW }).status).toBe(
      'unknown',
    );
  });

  test('names the membership and the shared program that cover a museum', () => {
    const museum = createMuseum({ programs: ['AHS', 'ROAM'] });
    const memberships = [createMembership({ programs: ['NARM', 'ROAM'] })];

    expect(getCoverage({ museum, memberships, now: NOW })).toEqual({
      status: 'covered',
      program: 'ROAM',
      membershipId: 'membership-1',
    });
  });

  test('does not cover a museum that shares no program', () => {
    expect(getStatus(createMuseum({ programs: ['AHS'] }), createMembership())).toBe('notCovered');
  });

  test('is conditional for an unconfirmed listing', () => {
    const museum = createMuseum({ benefits: [{ program: 'NARM', isUnconfirmed: true }] });

    expect(getStatus(museum, createMembership())).toBe('conditional');
  });

  test('covers the home museum despite its exclusion radius', () => {
    const membership = createAstcMembership(CHICAGO, { homeMuseumId: SCIENCE_CENTER.id });

    expect(getStatus(SCIENCE_CENTER, membership, CHICAGO)).toBe('covered');
  });
});

describe('expiry', () => {
  test.each([
    ['2027-01-09T05:59:00Z', 'covered'],
    ['2027-01-09T06:00:00Z', 'expired'],
  ])('a card expiring on 8 January in Chicago is, at %s, %s', (timestamp, expectedStatus) => {
    const memberships = [createMembership({ expiry: '2027-01-08' })];

    const coverage = getCoverage({ museum: createMuseum(), memberships, now: new Date(timestamp) });

    expect(coverage.status).toBe(expectedStatus);
  });

  test('does not cover the home museum with an expired card', () => {
    const membership = createMembership({ homeMuseumId: 'lakeside-gallery', expiry: '2027-01-07' });

    expect(getStatus(createMuseum(), membership)).toBe('expired');
  });
});

describe('exclusions', () => {
  test.each([
    [-0.1, 'excluded'],
    [0.1, 'covered'],
  ])('a listed home museum %d km from the radius gives %s', (offsetKm, expectedStatus) => {
    const membership = createAstcMembership(moveNorth(CHICAGO, RADIUS_KM + offsetKm));

    expect(getStatus(SCIENCE_CENTER, membership)).toBe(expectedStatus);
  });

  test.each([
    [-10.1, 'excluded'],
    [-9.9, 'conditional'],
    [9.9, 'conditional'],
    [10.1, 'covered'],
  ])('a residence %d km from the radius gives %s', (offsetKm, expectedStatus) => {
    const residence = moveNorth(CHICAGO, RADIUS_KM + offsetKm);

    expect(getStatus(SCIENCE_CENTER, createAstcMembership(DENVER), residence)).toBe(expectedStatus);
  });

  test.each([
    ['an unlisted home museum', {}, { homeMuseumId: undefined }],
    ['a city-precision home museum', {}, { homeLocationPrecision: 'city' }],
    ['a city-precision museum', { locationPrecision: 'city' }, {}],
  ])('is conditional near the radius for %s', (_description, museumFields, membershipFields) => {
    const membership = createAstcMembership(moveNorth(CHICAGO, RADIUS_KM + 5), membershipFields);

    expect(getStatus({ ...SCIENCE_CENTER, ...museumFields }, membership)).toBe('conditional');
  });

  test('is conditional while the residence has no coordinates', () => {
    const residence = { label: 'Denver' };

    expect(getStatus(SCIENCE_CENTER, createAstcMembership(DENVER), residence)).toBe('conditional');
  });

  test('excludes by the home museum even if the residence is missing', () => {
    expect(getStatus(SCIENCE_CENTER, createAstcMembership(MILWAUKEE), null)).toBe('excluded');
  });

  test.each([
    ['inside', MILWAUKEE, 'conditional'],
    ['outside', DENVER, 'covered'],
  ])('a home museum %s a discretionary radius', (_description, home, expectedStatus) => {
    const exclusions = [{ ...ASTC_EXCLUSION, origins: ['homeMuseum'], isDiscretionary: true }];

    const status = getStatus({ ...SCIENCE_CENTER, exclusions }, createAstcMembership(home));

    expect(status).toBe(expectedStatus);
  });
});

describe('several results', () => {
  test("one program's exclusion does not affect another program", () => {
    const museum = createMuseum({ programs: ['ASTC', 'NARM'], exclusions: [ASTC_EXCLUSION] });
    const membership = createAstcMembership(MILWAUKEE, { programs: ['ASTC', 'NARM'] });

    expect(getStatus(museum, membership)).toBe('covered');
  });

  test('an excluded card outranks an expired card', () => {
    const memberships = [
      createAstcMembership(DENVER, { id: 'expired', expiry: '2026-12-31' }),
      createAstcMembership(MILWAUKEE, { id: 'excluded' }),
    ];

    const coverage = getCoverage({ museum: SCIENCE_CENTER, memberships, now: NOW });

    expect(coverage.membershipId).toBe('excluded');
  });

  test("the home museum's own card outranks a reciprocal card", () => {
    const memberships = [
      createMembership({ id: 'reciprocal' }),
      createMembership({ id: 'home', homeMuseumId: 'lakeside-gallery' }),
    ];

    expect(getCoverage({ museum: createMuseum(), memberships, now: NOW }).membershipId).toBe(
      'home',
    );
  });
});
