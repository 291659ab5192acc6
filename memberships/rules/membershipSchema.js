import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../common/rules/pointSchema.js';
import { cardSchema } from './cardSchema.js';

/** A stored membership. `homeTown` locates a home museum that is not in the dataset. */
export const membershipSchema = cardSchema.extend({
  id: z.string().min(1),
  homeMuseumId: z.string().optional(),
  homeTown: z.string().optional(),
  homeLat: latitudeSchema.optional(),
  homeLon: longitudeSchema.optional(),
  homeLocationPrecision: z.enum(['building', 'city']).optional(),
  createdAt: z.iso.datetime(),
});
