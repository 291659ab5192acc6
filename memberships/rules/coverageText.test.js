import {
  ASTC_EXCLUSION,
  createMembership,
  createMuseum,
  MILWAUKEE,
  NOW,
} from '../../test/support/fixtures.js';
import { getCoverage } from './coverage.js';
import { describeCoverage } from './coverageText.js';

const SCIENCE_CENTER = createMuseum({ programs: ['ASTC'], exclusions: [ASTC_EXCLUSION] });

function getReason(museum, membership, residence) {
  const memberships = [membership];
  const coverage = getCoverage({ museum, memberships, residence, now: NOW });
  return describeCoverage({ coverage, museum, memberships, units: 'mi' });
}

test('names the card and the program of a covered museum', () => {
  expect(getReason(createMuseum(), createMembership())).toBe(
    'Your Foothills Museum card is honoured here through NARM.',
  );
});

test('gives the rule and the measured distance of an exclusion', () => {
  expect(getReason(SCIENCE_CENTER, createMembership({ programs: ['ASTC'] }), MILWAUKEE)).toBe(
    "Your Foothills Museum card isn't honoured here. ASTC admission here excludes members who live within 90 mi. You live about 81 mi away in a straight line.",
  );
});

test('names the missing field of a conditional result', () => {
  expect(getReason(SCIENCE_CENTER, createMembership({ programs: ['ASTC'] }))).toContain(
    "Your home ZIP code or town isn't known yet.",
  );
});

test('gives the date of an expired card', () => {
  expect(getReason(createMuseum(), createMembership({ expiry: '2027-01-07' }))).toContain(
    'expired on Jan 7, 2027',
  );
});
