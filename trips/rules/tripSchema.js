import { z } from 'zod';
import { pointSchema } from '../../common/rules/pointSchema.js';

export const CORRIDOR_WIDTHS_KM = [5, 10, 25];
export const DEFAULT_CORRIDOR_KM = 10;
export const MAX_CORRIDOR_KM = Math.max(...CORRIDOR_WIDTHS_KM);
export const MIN_VISIT_MINUTES = 30;
export const MAX_VISIT_MINUTES = 480;
export const DEFAULT_VISIT_MINUTES = 90;

function isWithinLimit(degrees, limitDegrees) {
  return Number.isFinite(degrees) && Math.abs(degrees) <= limitDegrees;
}

function isPosition(value) {
  return Array.isArray(value) && isWithinLimit(value[0], 180) && isWithinLimit(value[1], 90);
}

// Up to 20,000 positions are validated at launch, too many for a zod tuple each.
const geometrySchema = z.custom(
  (value) => Array.isArray(value) && value.length >= 2 && value.every(isPosition),
  'geometry must be an array of at least 2 [lon, lat] positions',
);

export const routeSchema = z.object({
  geometry: geometrySchema,
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
});

const endpointSchema = pointSchema.extend({
  museumId: z.string().optional(),
  isDevicePosition: z.boolean().optional(),
});

const itineraryItemSchema = z.object({
  museumId: z.string(),
  museumName: z.string(),
  visitMinutes: z.int().min(MIN_VISIT_MINUTES).max(MAX_VISIT_MINUTES),
  waitsForOpening: z.boolean().optional(),
  isOvernight: z.boolean().optional(),
});

export const tripSchema = routeSchema.extend({
  id: z.string(),
  startLabel: z.string(),
  start: endpointSchema,
  endLabel: z.string(),
  end: endpointSchema,
  corridorKm: z.literal(CORRIDOR_WIDTHS_KM),
  createdAt: z.iso.datetime(),
  departureAt: z.iso.datetime().optional(),
  itineraryItems: z.array(itineraryItemSchema),
});
