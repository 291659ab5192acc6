import { z } from 'zod';
import { museumSchema } from '../../museums/rules/datasetSchema.js';
import { ratingSchema } from '../../visits/rules/visitSchema.js';

const baseSchema = z.object({
  id: z.string().min(1),
  performedAt: z.iso.datetime(),
  museum: museumSchema.in.pick({ id: true, name: true, timeZone: true }),
});

export const mutationSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('recordVisit') }),
  baseSchema.extend({ type: z.literal('rateMuseum'), rating: ratingSchema }),
]);
