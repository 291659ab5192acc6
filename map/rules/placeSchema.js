import { z } from 'zod';
import { pointSchema } from '../../common/rules/pointSchema.js';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 200;

export const placeListSchema = z.array(
  pointSchema.extend({
    label: z.string().min(1),
    kind: z.string().optional(),
    areaCode: z.string().optional(),
    isUnambiguous: z.boolean().optional(),
  }),
);

/** A whole state or province is too large to measure an exclusion radius from. */
export function isLocality(place) {
  return place.kind !== 'region';
}
