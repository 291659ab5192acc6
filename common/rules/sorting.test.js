import fc from 'fast-check';
import { sortByNumber } from './sorting.js';

test('keeps the order of items with equal keys', () => {
  expect(sortByNumber(['bb', 'c', 'aa', 'b'], ({ length }) => length)).toEqual([
    'c',
    'b',
    'bb',
    'aa',
  ]);
});

test('agrees with a comparator for any distances on Earth', () => {
  const distanceArbitrary = fc.nat(20_016_000).map((distanceM) => distanceM / 1000);
  const property = fc.property(fc.array(distanceArbitrary), (distances) => {
    const expectedDistances = [...distances].sort((first, second) => first - second);

    expect(sortByNumber(distances, (distanceKm) => distanceKm)).toEqual(expectedDistances);
  });
  fc.assert(property, { seed: 1 });
});
