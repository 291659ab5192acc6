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
  ['removes a typo correction of a museum name', 'lakeside', 'Lakesite, TN', 0],
  ['keeps a place that shares a word with the museum', 'Lakeside California', 'Lakeside, CA', 1],
  ['keeps the correction of a misspelled query', 'lakside', 'Lakeside, CA', 1],
  ['keeps the place of a short nickname', 'LA', 'Los Angeles, CA', 1],
])('%s', (_title, query, label, expectedCount) => {
  expect(filterRelevantPlaces([{ label }], query, createMuseum())).toHaveLength(expectedCount);
});

test('keeps every place when no museum matches', () => {
  expect(filterRelevantPlaces([{ label: 'Adger, AL' }], 'adler', undefined)).toHaveLength(1);
});
