import { createMuseum, NOW } from '../../test/support/fixtures.js';
import { createVisit } from '../../test/support/visitFixtures.js';
import { createVisitForm } from './visitForm.js';

function parseFields(fields, visit) {
  const { schema, defaultValues } = createVisitForm({ visit, museum: createMuseum(), now: NOW });
  return schema.safeParse({ ...defaultValues, ...fields });
}

test.each([
  ['500 emoji', { note: '🎨'.repeat(500) }, true],
  ['501 characters', { note: 'a'.repeat(501) }, false],
  ["today's date", { localDate: '2027-01-08' }, true],
  ["tomorrow's date", { localDate: '2027-01-09' }, false],
  ['a fractional rating', { rating: 3.5 }, false],
])('validates %s', (_description, fields, isValid) => {
  expect(parseFields(fields).success).toBe(isValid);
});

test('converts a blank note and a cleared rating to undefined', () => {
  expect(parseFields({ note: ' \n', rating: null }).data).toStrictEqual({
    localDate: '2027-01-08',
    rating: undefined,
    note: undefined,
  });
});

test('accepts a merged note over the limit unless it grows', () => {
  const visit = createVisit({ note: 'a'.repeat(900) });

  expect(parseFields({}, visit).success).toBe(true);
  expect(parseFields({ note: 'a'.repeat(901) }, visit).success).toBe(false);
});

test("limits the date to the museum's today", () => {
  const museum = createMuseum({ timeZone: 'America/New_York' });

  const form = createVisitForm({ museum, now: new Date('2027-01-09T05:30:00Z') });

  expect(form.maximumDate).toBe('2027-01-09');
});
