import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../common/rules/pointSchema.js';
import { PROGRAM_CODES } from '../../common/rules/programs.js';

// A file name can come from an imported backup, so it must not contain a path separator.
export const photoFileNameSchema = z.string().regex(/^[\w-]{1,80}\.jpg$/);

/**
 * A stored membership. It has none of the input limits of `cardSchema`, since lowering one would
 * make stored cards unreadable. `homeTown` locates a home museum that is not in the dataset.
 */
export const membershipSchema = z.object({
  id: z.string().min(1),
  programs: z.array(z.enum(PROGRAM_CODES)).min(1),
  homeMuseumName: z.string().min(1),
  memberNumber: z.string().min(1),
  nameOnCard: z.string().min(1),
  expiry: z.iso.date(),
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
