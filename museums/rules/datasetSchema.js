import { z } from 'zod';

import { LEAP_YEAR } from '../../common/rules/calendar.js';
import { HTTP_URL_PATTERN } from '../../common/rules/externalUrls.js';
import { latitudeSchema, longitudeSchema } from '../../common/rules/pointSchema.js';
import { PROGRAM_CODES } from '../../common/rules/programs.js';

export const DATASET_SCHEMA_VERSION = 1;
export const MUSEUM_CATEGORIES = [
  'art',
  'science',
  'history',
  'children',
  'garden',
  'maritime',
  'other',
];
export const LOCATION_PRECISIONS = ['building', 'city'];

// A longer name or city would be refused by the membership form and by `POST /pass`.
export const MAX_NAME_LENGTH = 120;

// Constructing a formatter is slow, and a dataset has only a few dozen distinct zones.
const validTimeZones = new Set();

function isValidTimeZone(timeZone) {
  if (validTimeZones.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    return false;
  }
  validTimeZones.add(timeZone);
  return true;
}

function convertExclusionRadius(museum) {
  if (museum.exclusionRadiusKm === undefined) return museum;
  const { exclusionRadiusKm: radiusKm, ...otherFields } = museum;
  const radiusExclusions = museum.programs.map((program) => ({
    program,
    radiusKm,
    origins: ['homeMuseum'],
  }));
  return { ...otherFields, exclusions: [...museum.exclusions, ...radiusExclusions] };
}

function checkUniqueIds(museums, context) {
  const seenIds = new Set();
  museums.forEach(({ id }, index) => {
    if (seenIds.has(id)) {
      context.addIssue({ code: 'custom', path: [index, 'id'], message: `Duplicate id "${id}"` });
    }
    seenIds.add(id);
  });
}

const textSchema = z.string().min(1);
const dateSchema = z.iso.date();
const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
const weekdaySchema = z.literal([0, 1, 2, 3, 4, 5, 6]);
const programSchema = z.enum(PROGRAM_CODES);
const httpUrlSchema = z.string().regex(HTTP_URL_PATTERN, 'Expected an http or https URL');
const monthDaySchema = z
  .string()
  .refine((value) => z.regexes.date.test(`${LEAP_YEAR}-${value}`), 'Expected a valid MM-DD date');

const hoursWindowSchema = z
  .object({
    weekday: weekdaySchema,
    open: timeSchema,
    close: timeSchema,
    season: z.object({ start: monthDaySchema, end: monthDaySchema }).optional(),
  })
  .refine(({ open, close }) => open !== close, 'Expected open and close to differ');

const benefitSchema = z.object({
  program: programSchema,
  text: textSchema,
  isUnconfirmed: z.boolean().optional(),
});

const exclusionSchema = z.object({
  program: programSchema,
  radiusKm: z.number().nonnegative(),
  origins: z.array(z.enum(['homeMuseum', 'residence'])).min(1),
  isDiscretionary: z.boolean().optional(),
});

const museumFieldsSchema = z.object({
  id: textSchema,
  name: textSchema.max(MAX_NAME_LENGTH),
  otherNames: z.array(textSchema).optional(),
  address: z.string().default(''),
  city: textSchema.max(MAX_NAME_LENGTH),
  region: z.string().default(''),
  country: z.string().default(''),
  lat: latitudeSchema,
  lon: longitudeSchema,
  locationPrecision: z.enum(LOCATION_PRECISIONS).default('building'),
  timeZone: z.string().refine(isValidTimeZone, 'Expected an IANA time zone'),
  category: z.enum(MUSEUM_CATEGORIES).default('other'),
  phone: textSchema.optional(),
  website: httpUrlSchema.optional(),
  description: z.string().optional(),
  programs: z.array(programSchema),
  benefits: z.array(benefitSchema).default([]),
  exclusions: z.array(exclusionSchema).default([]),
  exclusionRadiusKm: exclusionSchema.shape.radiusKm.optional(),
  requiresProofOfResidence: z.boolean().optional(),
  hours: z.array(hoursWindowSchema).default([]),
  appointmentOnly: z.array(z.object({ weekday: weekdaySchema })).default([]),
  closures: z.array(z.object({ date: dateSchema, note: z.string().optional() })).default([]),
  hoursSourceUrl: httpUrlSchema.optional(),
  hoursUpdatedAt: dateSchema.optional(),
  updatedAt: dateSchema,
});

/** Validates one museum. `exclusionRadiusKm` becomes one `homeMuseum` exclusion per program. */
export const museumSchema = museumFieldsSchema.transform(convertExclusionRadius);

/** Validates a museum given to the build, which derives `timeZone` and a missing `category`. */
export const museumInputSchema = museumFieldsSchema
  .omit({ timeZone: true })
  .extend({ category: z.enum(MUSEUM_CATEGORIES).optional() })
  .transform(convertExclusionRadius);

export const datasetSchema = z.object({
  schemaVersion: z.literal(DATASET_SCHEMA_VERSION),
  dataVersion: z.iso.datetime(),
  museums: z.array(museumSchema).min(1).superRefine(checkUniqueIds),
});
