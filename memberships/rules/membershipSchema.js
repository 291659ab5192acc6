import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../common/rules/pointSchema.js';
import { cardSchema } from './cardSchema.js';

// A file name can come from an imported backup, so it must not contain a path separator.
export const photoFileNameSchema = z.string().regex(/^[\w-]{1,80}\.jpg$/);

/** A stored membership. `homeTown` locates a home museum that is not in the dataset. */
export const membershipSchema = cardSchema.extend({
  id: z.string().min(1),
  homeMuseumId: z.string().optional(),
  homeTown: z.string().optional(),
  homeLat: latitudeSchema.optional(),
  homeLon: longitudeSchema.optional(),
  homeLocationPrecision: z.enum(['building', 'city']).optional(),
  frontPhotoFileName: photoFileNameSchema.optional(),
  backPhotoFileName: photoFileNameSchema.optional(),
  gradientIndex: z.int().nonnegative().optional(),
  createdAt: z.iso.datetime(),
});
