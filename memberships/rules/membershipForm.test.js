import { createMembership, createMuseum } from '../../test/support/fixtures.js';
import {
  createFormValues,
  createMembershipFormSchema,
  findMuseumByName,
  getSettingsChanges,
  toggleProgram,
} from './membershipForm.js';

const LONG_LOCALITY = { label: 'x'.repeat(201) };

function getInvalidFields(overrides) {
  const values = { ...createFormValues(createMembership()), ...overrides };
  const { error } = createMembershipFormSchema('2027-01-08').safeParse(values);
  return [...new Set(error?.issues.map(({ path }) => path[0]))];
}

test.each([
  ['an expiry on the creation date', { expiry: '2027-01-08' }],
  ['a 40-character member number', { memberNumber: '7'.repeat(40) }],
  ['a blank residence with ASTC', { programs: ['ASTC'] }],
  ['an invalid residence that the form hides', { residence: LONG_LOCALITY }],
  ['an unresolved town', { homeMuseum: null, homeTown: { label: 'Galena' } }],
])('accepts %s', (_description, overrides) => {
  expect(getInvalidFields(overrides)).toEqual([]);
});

test.each([
  ['an expiry before the creation date', { expiry: '2027-01-07' }, 'expiry'],
  ['a 41-character member number', { memberNumber: '7'.repeat(41) }, 'memberNumber'],
  ['an unlisted museum without a town', { homeMuseum: null, homeTown: { label: ' ' } }, 'homeTown'],
  ['a 201-character town', { homeMuseum: null, homeTown: LONG_LOCALITY }, 'homeTown'],
  ['a 201-character residence', { programs: ['AHS'], residence: LONG_LOCALITY }, 'residence'],
])('rejects %s', (_description, overrides, expectedField) => {
  expect(getInvalidFields(overrides)).toEqual([expectedField]);
});

test('leaves the residence unchanged when no selected program uses it', () => {
  expect(getSettingsChanges({ programs: ['NARM'], residence: { label: '' } })).toStrictEqual({});
});

test('keeps toggled programs in their standard order', () => {
  expect(toggleProgram(['ASTC'], 'NARM')).toEqual(['NARM', 'ASTC']);
});

test.each(['lakeside gallery ', 'The Lakeside Gallery', 'LSG'])(
  'matches the full name %p',
  (text) => {
    expect(findMuseumByName([createMuseum({ otherNames: ['LSG'] })], text).id).toBe(
      'lakeside-gallery',
    );
  },
);

test.each(['', 'Lakeside', 'Lakeside Galery'])('does not match the inexact name %p', (text) => {
  expect(findMuseumByName([createMuseum()], text)).toBeUndefined();
});

test('does not match a name that two museums share', () => {
  const museums = [createMuseum(), createMuseum({ id: 'namesake', city: 'Duluth' })];

  expect(findMuseumByName(museums, 'Lakeside Gallery')).toBeUndefined();
});
