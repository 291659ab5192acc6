import { createMuseum } from '../../test/support/fixtures.js';
import { getAdmissionNote, getCoverageAction, getMissingFieldLinks } from './coveragePanel.js';

const MUSEUM = createMuseum({ requiresProofOfResidence: true });

test.each([
  [{ status: 'covered', program: 'NARM' }, 'You pay the member price, which may not be free.'],
  [{ status: 'conditional', program: 'ASTC' }, 'Bring proof of where you live.'],
  [{ status: 'covered', isHomeMuseum: true }, undefined],
  [{ status: 'excluded', program: 'ROAM' }, undefined],
])('the admission note for %j is %p', (coverage, expectedNote) => {
  expect(getAdmissionNote(coverage, MUSEUM)).toBe(expectedNote);
});

test.each([
  ['covered', ['Desk', { museumId: 'lakeside-gallery', membershipId: 'card' }]],
  ['conditional', ['Desk', { museumId: 'lakeside-gallery', membershipId: 'card' }]],
  ['expired', ['MembershipForm', { membershipId: 'card', isRenewal: true }]],
  ['unknown', ['MembershipForm']],
  ['excluded', undefined],
])('the action for %s has the route %j', (status, expectedRoute) => {
  expect(getCoverageAction({ status, membershipId: 'card' }, MUSEUM)?.route).toEqual(expectedRoute);
});

test('links once to each missing field', () => {
  const restrictions = [
    { type: 'missingOrigin', origin: 'homeMuseum' },
    { type: 'missingOrigin', origin: 'homeMuseum' },
    { type: 'missingOrigin', origin: 'residence' },
    { type: 'unconfirmed' },
  ];

  const links = getMissingFieldLinks({ membershipId: 'card', restrictions });

  expect(links.map(({ route }) => route)).toEqual([
    ['MembershipForm', { membershipId: 'card' }],
    ['Residence'],
  ]);
});
