import { createMembership } from '../../test/support/fixtures.js';
import { getGradientIndex, selectGradientIndex } from './cardAppearance.js';

test.each([
  [[], 0],
  [[0, 2], 1],
  [[undefined, undefined], 2],
  [[0, 1, 2, 3, 4, 5, 0], 1],
])('with gradients %j in use, selects gradient %i', (gradientIndexes, expectedIndex) => {
  const memberships = gradientIndexes.map((gradientIndex) => createMembership({ gradientIndex }));

  expect(selectGradientIndex(memberships)).toBe(expectedIndex);
});

test('wraps a stored gradient index that exceeds the palette', () => {
  const membership = createMembership({ gradientIndex: 7 });

  expect(getGradientIndex(membership, [membership])).toBe(1);
});
