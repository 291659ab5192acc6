import { createMembership, createMuseum } from '../../test/support/fixtures.js';
import { cardSchema, passRequestSchema } from './cardSchema.js';

function getErrorMessages(overrides) {
  const { error } = cardSchema.safeParse(createMembership(overrides));
  return error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
  [{ programs: [] }, 'Choose at least one program.'],
  [{ programs: ['AAM'] }, 'Choose a program from the list.'],
  [{ homeMuseumName: undefined }, 'Enter the museum you belong to.'],
  [{ memberNumber: '   ' }, 'Enter your member number.'],
  [{ memberNumber: '1'.repeat(41) }, 'Use 40 characters or fewer.'],
  [{ nameOnCard: '' }, 'Enter the name on your card.'],
  [{ expiry: '2027-02-30' }, 'Choose the date your card expires.'],
])('rejects %j with one message', (overrides, expectedMessage) => {
  expect(getErrorMessages(overrides)).toEqual([expectedMessage]);
});

test('counts code points rather than UTF-16 units', () => {
  expect(getErrorMessages({ nameOnCard: '𠮷'.repeat(80) })).toEqual([]);
});

test('trims text and keeps leading zeros', () => {
  expect(cardSchema.parse(createMembership({ memberNumber: ' 0042 ' })).memberNumber).toBe('0042');
});

test('strips identifiers and home coordinates from a pass request', () => {
  const request = passRequestSchema.parse({ card: createMembership(), museums: [createMuseum()] });

  expect(Object.keys(request.card)).toEqual([
    'programs',
    'homeMuseumName',
    'memberNumber',
    'nameOnCard',
    'expiry',
  ]);
  expect(Object.keys(request.museums[0])).toEqual(['name', 'city', 'lat', 'lon']);
});
