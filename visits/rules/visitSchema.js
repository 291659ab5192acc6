import { z } from 'zod';
import { RATINGS } from './visitLog.js';

// `museumName` lets a record outlive its museum's removal from the dataset.
const recordSchema = z.object({
  id: z.string().min(1),
  museumId: z.string().min(1),
  museumName: z.string().min(1),
});

export const ratingSchema = z.literal(RATINGS);

export const listEntrySchema = recordSchema.extend({
  list: z.enum(['want', 'visited']),
  addedAt: z.iso.datetime(),
});

/**
 * `localDate` is the editable day of the visit in the museum's time zone; `checkedInAt` is when it
 * was recorded. A stored `note` has no length limit, because a merge concatenates notes.
 */
export const visitSchema = recordSchema.extend({
  checkedInAt: z.iso.datetime(),
  localDate: z.iso.date(),
  rating: ratingSchema.optional(),
  note: z.string().optional(),
});

export const visitLogSchema = z.object({
  listEntries: z.array(listEntrySchema),
  visits: z.array(visitSchema),
});
