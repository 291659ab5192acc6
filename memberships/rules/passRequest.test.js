import {
  CHICAGO,
  createMembership,
  createMuseum,
  moveNorth,
  NOW,
} from '../../test/support/fixtures.js';
import { createPassRequest, findPassMuseums } from './passRequest.js';

function findMuseums(museums, membership = createMembership()) {
  return findPassMuseums({ museums, membership, position: CHICAGO, now: NOW });
}

test('omits museums that exclude the card or share no program with it', () => {
  const exclusions = [{ program: 'NARM', radiusKm: 2000, origins: ['homeMuseum'] }];
  const passMuseums = findMuseums([
    createMuseum({ id: 'excluded', exclusions }),
    createMuseum({ id: 'garden', programs: ['AHS'] }),
    createMuseum({ id: 'covered', ...moveNorth(CHICAGO, 30) }),
  ]);

  expect(passMuseums.map(({ museum }) => museum.id)).toEqual(['covered']);
});

test('marks a conditional museum with needsConfirmation', () => {
  const benefits = [{ program: 'NARM', text: 'Member admission.', isUnconfirmed: true }];

  const request = createPassRequest(createMembership(), findMuseums([createMuseum({ benefits })]));

  expect(request.museums[0].needsConfirmation).toBe(true);
});

test('sends only the fields that the pass shows', () => {
  const membership = createMembership({ frontPhotoFileName: 'front.jpg' });

  expect(createPassRequest(membership, findMuseums([createMuseum()]))).toEqual({
    card: {
      programs: ['NARM'],
      homeMuseumName: 'Foothills Museum',
      memberNumber: '2048 7731',
      nameOnCard: 'Alex Rivera',
      expiry: '2027-09-30',
    },
    museums: [{ name: 'Lakeside Gallery', city: 'Chicago', ...CHICAGO, needsConfirmation: false }],
  });
});
