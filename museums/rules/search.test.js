import fc from 'fast-check';
import catalog from '../../data/museums.json';
import { CHICAGO, createMuseum, DENVER } from '../../test/support/fixtures.js';
import { searchMuseums } from './search.js';
import { extendSearchIndex } from './searchIndex.js';

const MUSEUMS = [
  createMuseum({ id: 'modern', name: 'The Museum of Modern Art', city: 'Albany', region: 'NY' }),
  createMuseum({ id: 'industry', name: 'Museum of Science & Industry' }),
  createMuseum({ id: 'children', name: "Children's Discovery Center", city: 'St. Paul' }),
  createMuseum({ id: 'beaux-arts', name: 'Musée des beaux-arts', city: 'Montréal' }),
  createMuseum({ id: 'garden', name: 'Saint Anne Botanic Garden', city: 'Fort Worth' }),
  createMuseum({ id: 'rocket', name: 'U.S. Rocket Hall', otherNames: ['Orbit Planetarium'] }),
  createMuseum({ id: 'de-witt', name: 'de Witt House' }),
];

function createMuseumsWithName(name, museumCount) {
  return Array.from({ length: museumCount }, (_, index) => createMuseum({ id: `${index}`, name }));
}

function searchIds(museums, query, options) {
  return searchMuseums(museums, query, options).map(({ id }) => id);
}

test.each([
  ['a prefix', 'chil', 'children'],
  ['an inner word', 'discovery', 'children'],
  ['prefixes in any order', 'indus sci', 'industry'],
  ['a city', 'albany', 'modern'],
  ['a name with its city and state', 'art museum in Albany, NY', 'modern'],
  ['another name', 'orbit', 'rocket'],
  ['initials without stop words', 'MSI', 'industry'],
  ['initials with "of"', 'MoMA', 'modern'],
  ['dotted initials', 'M.S.I.', 'industry'],
  ['a dotted name without its dots', 'us rocket', 'rocket'],
  ['text without accents', 'musee montreal', 'beaux-arts'],
  ['a typographic apostrophe', 'Children’s', 'children'],
  ['"and" for an ampersand', 'science and industry', 'industry'],
  ['an unfinished stop word', 'science an', 'industry'],
  ['"Saint" for "St."', 'saint paul', 'children'],
  ['"St" for "Saint"', 'st anne', 'garden'],
  ['"Ft" for "Fort"', 'ft. worth', 'garden'],
  ['Canadian spelling', 'discovery centre', 'children'],
  ['a plural for a singular', 'botanical gardens', 'garden'],
  ['a particle joined to its name', 'dewitt', 'de-witt'],
  ['a missing letter', 'planetarum', 'rocket'],
  ['a missing space', 'modernart', 'modern'],
  ['a stray space', 'planet arium', 'rocket'],
  ['"museum" added to a name without it', 'witt museum', 'de-witt'],
  ['an extra letter', 'rockett', 'rocket'],
  ['a wrong letter', 'industri', 'industry'],
  ['transposed letters', 'mdoern art', 'modern'],
])('matches %s', (_description, query, expectedId) => {
  expect(searchIds(MUSEUMS, query)).toEqual([expectedId]);
});

test.each(['', '   ', '?!', 'modern rocket', 'zzzz museum', 'art '.repeat(51)])(
  'finds nothing for %j',
  (query) => {
    expect(searchMuseums(MUSEUMS, query)).toEqual([]);
  },
);

test('omits typo corrections when the text matches as typed', () => {
  const museums = [
    createMuseum({ id: 'betty', name: 'Betty House' }),
    createMuseum({ id: 'jetty', name: 'Jetty House' }),
  ];

  expect(searchIds(museums, 'jetty')).toEqual(['jetty']);
});

test('corrects a typo that a name in the dataset also has', () => {
  const museums = [
    ...createMuseumsWithName('Art Museum', 20),
    createMuseum({ id: 'misspelled', name: 'Art Musuem' }),
  ];

  expect(searchMuseums(museums, 'art musuem')).toHaveLength(21);
});

test('does not correct a short prefix to a frequent word', () => {
  const museums = [
    ...createMuseumsWithName('Art Museum', 20),
    createMuseum({ id: 'carter', name: 'Carter House' }),
  ];

  expect(searchIds(museums, 'cart')).toEqual(['carter']);
});

test('ranks the whole name, then its start, then an inner word', () => {
  const museums = [
    createMuseum({ id: 'inner', name: 'Old Aurora' }),
    createMuseum({ id: 'start', name: 'Aurora House' }),
    createMuseum({ id: 'whole', name: 'The Aurora' }),
  ];

  expect(searchIds(museums, 'aurora')).toEqual(['whole', 'start', 'inner']);
});

test('ranks the nearer of two equal matches first', () => {
  const museums = [
    createMuseum({ id: 'far', ...CHICAGO }),
    createMuseum({ id: 'near', ...DENVER }),
  ];

  expect(searchIds(museums, 'lakeside', { origin: DENVER })).toEqual(['near', 'far']);
});

test('returns at most limit museums', () => {
  expect(searchMuseums(MUSEUMS, 'm', { limit: 2 })).toHaveLength(2);
});

test('requires "museum" if one of the matches has it', () => {
  const museums = [
    createMuseum({ id: 'museum', name: 'Canal Museum' }),
    createMuseum({ id: 'garden', name: 'Canal Garden' }),
  ];

  expect(searchIds(museums, 'canal mus')).toEqual(['museum']);
});

test('returns every match of a frequent term', () => {
  expect(searchMuseums(createMuseumsWithName('Museum', 250), 'mus')).toHaveLength(250);
});

test('completes a partly built index before searching', () => {
  const museums = [...MUSEUMS];

  expect(extendSearchIndex(museums, 2)).toBe(false);
  expect(searchIds(museums, 'witt')).toEqual(['de-witt']);
  expect(extendSearchIndex(museums, 2)).toBe(true);
});

test('ranks every catalog museum first for its own name', () => {
  const outrankedMuseums = catalog.museums.filter(
    (museum) => searchMuseums(catalog.museums, museum.name, { origin: museum })[0] !== museum,
  );

  expect(outrankedMuseums.map(({ name }) => name)).toEqual([]);
});

test('keeps a catalog museum in the results at every keystroke of its name', () => {
  fc.assert(
    fc.property(fc.constantFrom(...catalog.museums), fc.nat(40), (museum, extraLength) =>
      searchMuseums(catalog.museums, museum.name.slice(0, 2 + extraLength)).includes(museum),
    ),
    { seed: 1, numRuns: 300 },
  );
});
