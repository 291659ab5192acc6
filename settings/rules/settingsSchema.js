import { z } from 'zod';
import { pointSchema } from '../../common/rules/pointSchema.js';

/** A residence typed offline has only a `label` until it is geocoded. */
const residenceSchema = pointSchema.partial().extend({ label: z.string().min(1) });

export const settingsSchema = z.object({
  units: z.enum(['km', 'mi']),
  hasCompletedFirstRun: z.boolean(),
  residence: residenceSchema.optional(),
  lastDataCheck: z.iso.datetime().optional(),
});
