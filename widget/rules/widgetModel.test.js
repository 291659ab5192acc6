import {
  ASTC_EXCLUSION,
  CHICAGO,
  createMembership,
  createMuseum,
  moveNorth,
  NOW,
} from '../../test/support/fixtures.js';
import { createMemberContext } from '../../test/support/widgetFixtures.js';
import { createWidgetModel } from './widgetModel.js';

function createModel(overrides) {
  return createWidgetModel(createMemberContext(overrides), NOW);
}

test('lists the 3 nearest museums in ascending distance', () => {
  const museums = [9, 2, 30, 5].map((distanceKm) =>
    createMuseum({ id: `museum-${distanceKm}`, ...moveNorth(CHICAGO, distanceKm) }),
  );

  const { rows } = createModel({ museums, units: 'km' });

  expect(rows.map(({ url, distance }) => [url, distance])).toEqual([
    ['rotunda://museum/museum-2', '2.0 km'],
    ['rotunda://museum/museum-5', '5.0 km'],
    ['rotunda://museum/museum-9', '9.0 km'],
  ]);
});

test('marks the distance to a city-precision museum as approximate', () => {
  const museums = [createMuseum({ locationPrecision: 'city', ...moveNorth(CHICAGO, 5) })];

  expect(createModel({ museums }).rows[0].distance).toBe('about 3 mi');
});

test('percent-encodes the museum id in a link', () => {
  const museums = [createMuseum({ id: 'a/b?c' })];

  expect(createModel({ museums }).rows[0].url).toBe('rotunda://museum/a%2Fb%3Fc');
});

test('applies a residence exclusion', () => {
  const { rows } = createModel({
    museums: [createMuseum({ programs: ['ASTC'], exclusions: [ASTC_EXCLUSION] })],
    memberships: [createMembership({ programs: ['ASTC'] })],
    residence: CHICAGO,
  });

  expect(rows[0].coverage.label).toBe('Excluded');
});

test('names a chosen place in the title', () => {
  const { title } = createModel({ location: { ...CHICAGO, label: 'Chicago, IL' } });

  expect(title).toBe('Near Chicago, IL');
});

test('describes a row in one screen reader label', () => {
  expect(createModel().rows[0].accessibilityLabel).toBe(
    'Lakeside Gallery, 0.0 mi, Open until 5 PM, Covered',
  );
});
