import { z } from 'zod';
import { getDeviceDate } from '../../common/rules/calendar.js';
import { countCharacters } from '../../common/rules/text.js';
import { getMuseumDate } from './visitQueries.js';
import { ratingSchema } from './visitSchema.js';

const MAX_NOTE_LENGTH = 500;

/**
 * Returns `{ schema, defaultValues, maximumDate, noteLimit }` for the editor. `visit` is undefined
 * for a new visit and `museum` for a delisted museum. The limits admit a stored visit as it is,
 * since a merged note can exceed `MAX_NOTE_LENGTH`.
 */
export function createVisitForm({ visit, museum, now }) {
  const today = museum ? getMuseumDate(museum, now) : getDeviceDate(now);
  const { localDate = today, rating = null, note = '' } = visit ?? {};
  const noteLimit = Math.max(MAX_NOTE_LENGTH, countCharacters(note));

  const schema = z.object({
    localDate: z.iso
      .date('Choose a date.')
      .refine((date) => date <= today || date === localDate, "A visit can't be in the future."),
    rating: ratingSchema.nullable().transform((value) => value ?? undefined),
    note: z
      .string()
      .refine(
        (text) => countCharacters(text) <= noteLimit,
        `Shorten your note to ${noteLimit} characters or fewer.`,
      )
      .transform((text) => text.trim() || undefined),
  });
  return { schema, defaultValues: { localDate, rating, note }, maximumDate: today, noteLimit };
}
