import { createMuseum } from '../../test/support/fixtures.js';
import { filterRelevantPlaces, isPlaceQuery } from './placeQuery.js';

test.each(['Denver', '60601', 'M5V 2T6', 'Garden Grove', 'Arthur', 'Science Hill, KY'])(
  'treats %j as a place query',
  (query) => {
    expect(isPlaceQuery(query)).toBe(true);
  },
);

test.each(['', '…', 'Denver Art Museum', 'Musée', "children's", 'museums'])(
  'does not treat %j as a place query',
  (query) => {
    expect(isPlaceQuery(query)).toBe(false);
  },
);

test.each([
  ['removes a typo correction of a museum name', 'adler', 'Adger, AL', 0],
  ['keeps a place that starts with the query', 'Aurora Colorado', 'Aurora, CO', 1],
  ['keeps the city of the best museum', 'chicgo', 'Chicago, IL', 1],
  ['keeps the place of a short nickname', 'LA', 'Los Angeles, CA', 1],
])('%s', (_title, query, label, expectedCount) => {
  expect(filterRelevantPlaces([{ label }], query, createMuseum())).toHaveLength(expectedCount);
});

test('keeps every place when no museum matches', () => {
  expect(filterRelevantPlaces([{ label: 'Adger, AL' }], 'adler', undefined)).toHaveLength(1);
});
