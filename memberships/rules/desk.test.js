import {
  ASTC_EXCLUSION,
  CHICAGO,
  createMembership,
  createMuseum,
  DENVER,
  moveNorth,
  NOW,
} from '../../test/support/fixtures.js';
import { createDeskStatement, findDeskMuseums, selectDeskMembership } from './desk.js';

const SCIENCE_MUSEUM = createMuseum({
  programs: ['ASTC'],
  exclusions: [ASTC_EXCLUSION],
  requiresProofOfResidence: true,
});
const SCIENCE_MEMBERSHIP = createMembership({ id: 'science', programs: ['ASTC'] });

function createStatement(overrides) {
  const defaults = { museum: createMuseum(), membership: createMembership() };
  return createDeskStatement({ ...defaults, now: NOW, units: 'mi', ...overrides });
}

function selectMembershipId(museum, preferredId) {
  const memberships = [
    SCIENCE_MEMBERSHIP,
    createMembership({ id: 'art' }),
    createMembership({ id: 'history' }),
  ];
  return selectDeskMembership({ museum, memberships, preferredId, now: NOW }).id;
}

test('finds building-precision museums within 500 m, nearest first', () => {
  const museums = [
    createMuseum({ id: 'outside', ...moveNorth(CHICAGO, 0.51) }),
    createMuseum({ id: 'second', ...moveNorth(CHICAGO, 0.49) }),
    createMuseum({ id: 'first', ...moveNorth(CHICAGO, 0.1) }),
    createMuseum({ id: 'approximate', locationPrecision: 'city' }),
  ];

  expect(findDeskMuseums(museums, CHICAGO).map(({ id }) => id)).toEqual(['first', 'second']);
});

test('widens the radius by the accuracy of the position', () => {
  const museums = [createMuseum(moveNorth(CHICAGO, 2))];

  expect(findDeskMuseums(museums, { ...CHICAGO, accuracyM: 3000 })).toEqual(museums);
});

test('replaces the preferred membership with one that covers the museum', () => {
  expect(selectMembershipId(createMuseum(), 'science')).toBe('art');
});

test('keeps the preferred membership on equal coverage', () => {
  expect(selectMembershipId(createMuseum(), 'history')).toBe('history');
});

test('keeps the preferred membership when none covers the museum', () => {
  expect(selectMembershipId(createMuseum({ programs: ['AHS'] }), 'history')).toBe('history');
});

test('names the home museum and program for a covered card', () => {
  expect(createStatement()).toMatchObject({
    staffSentence:
      "I'm a member of Foothills Museum, visiting through the NARM reciprocal program.",
    benefitText: 'Member admission.',
  });
});

test('names no program at the home museum', () => {
  expect(createStatement({ museum: createMuseum({ id: 'foothills-museum' }) })).toEqual({
    status: 'covered',
    staffSentence: "I'm a member of Foothills Museum.",
  });
});

test('phrases conditional coverage as a question', () => {
  const statement = createStatement({ museum: SCIENCE_MUSEUM, membership: SCIENCE_MEMBERSHIP });

  expect(statement.staffSentence).toBe(
    "I'm a member of Foothills Museum. Is my card honoured here through ASTC?",
  );
});

test('claims no coverage without a museum', () => {
  expect(createStatement({ museum: undefined })).toEqual({
    staffSentence: "I'm a member of Foothills Museum. Do you honour NARM cards?",
  });
});

test.each([
  ['expired', { membership: createMembership({ expiry: '2027-01-07' }) }],
  ['notCovered', { membership: SCIENCE_MEMBERSHIP }],
  ['excluded', { museum: SCIENCE_MUSEUM, membership: SCIENCE_MEMBERSHIP, residence: CHICAGO }],
])('gives only a reason for status %s', (status, overrides) => {
  expect(createStatement(overrides)).toEqual({ status, reason: expect.any(String) });
});

test.each([
  ['ASTC', true],
  ['NARM', false],
])('for admission through %s, sets needsProofOfResidence to %p', (program, isExpected) => {
  const statement = createStatement({
    museum: { ...SCIENCE_MUSEUM, programs: ['NARM', 'ASTC'] },
    membership: createMembership({ programs: [program] }),
    residence: DENVER,
  });

  expect(statement.needsProofOfResidence).toBe(isExpected);
});
