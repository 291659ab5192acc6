import { z } from 'zod';
import { pointSchema } from '../../common/rules/pointSchema.js';
import { PROGRAM_CODES } from '../../common/rules/programs.js';
import { countCharacters } from '../../common/rules/text.js';

export const MAX_PASS_MUSEUM_COUNT = 5;

function createTextSchema(maxLength, requiredMessage) {
  return z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** The input rules of a card, for both the membership form and `POST /pass`. */
export const cardSchema = z.object({
  programs: z
    .array(z.enum(PROGRAM_CODES, 'Choose a program from the list.'), 'Choose at least one program.')
    .min(1, 'Choose at least one program.'),
  homeMuseumName: createTextSchema(120, 'Enter the museum you belong to.'),
  memberNumber: createTextSchema(40, 'Enter your member number.'),
  nameOnCard: createTextSchema(80, 'Enter the name on your card.'),
  expiry: z.iso.date('Choose the date your card expires.'),
});

const passMuseumSchema = z.object({
  name: createTextSchema(200, 'A museum needs a name.'),
  city: createTextSchema(120, 'A museum needs a city.'),
  ...pointSchema.shape,
  needsConfirmation: z.boolean().optional(),
});

export const passRequestSchema = z.object({
  card: cardSchema,
  museums: z
    .array(passMuseumSchema)
    .max(MAX_PASS_MUSEUM_COUNT, `A pass holds up to ${MAX_PASS_MUSEUM_COUNT} museums.`)
    .default([]),
});
