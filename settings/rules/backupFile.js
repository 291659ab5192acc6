import { z } from 'zod';
import { membershipSchema, photoFileNameSchema } from '../../memberships/rules/membershipSchema.js';
import { tripSchema } from '../../trips/rules/tripSchema.js';
import { listEntrySchema, visitSchema } from '../../visits/rules/visitSchema.js';
import { listPhotoFileNames, renamePhotos } from './membershipMerge.js';
import { settingsSchema } from './settingsSchema.js';

export const MAX_BACKUP_MB = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

const BACKUP_FORMAT = 'rotunda-backup';
const BACKUP_VERSION = 1;
const JPEG_BASE64_PREFIX = '/9j/';

// `z.base64()` decodes the whole photo, and a quantified pattern can exhaust Hermes's regex stack.
function isJpegBase64(text) {
  if (!text.startsWith(JPEG_BASE64_PREFIX) || text.length % 4 !== 0) return false;
  const paddingIndex = text.search(/[^A-Za-z0-9+/]/);
  return paddingIndex === -1 || ['=', '=='].includes(text.slice(paddingIndex));
}

function hasEveryPhoto({ memberships, photos }) {
  const fileNames = new Set(photos.map(({ fileName }) => fileName));
  return listPhotoFileNames(memberships).every((fileName) => fileNames.has(fileName));
}

function hasUniqueIds(records) {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

export const backupPhotoSchema = z.object({
  fileName: photoFileNameSchema,
  jpegBase64: z.string().refine(isJpegBase64, 'Expected a JPEG in base64'),
});

// The stores accept only UTC, because they order timestamps as strings.
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());

const backupSchema = headerSchema
  .extend({
    exportedAt: timestampSchema,
    ...settingsSchema.pick({ units: true, residence: true }).shape,
    memberships: z
      .array(membershipSchema.extend({ createdAt: timestampSchema }))
      .refine(hasUniqueIds, 'Expected unique ids'),
    listEntries: z.array(listEntrySchema.extend({ addedAt: timestampSchema })),
    visits: z.array(visitSchema.extend({ checkedInAt: timestampSchema })),
    trips: z.array(
      tripSchema.extend({ createdAt: timestampSchema, departureAt: timestampSchema.optional() }),
    ),
    photos: z.array(backupPhotoSchema),
  })
  .refine(hasEveryPhoto, 'Expected an entry in photos for each file name in memberships');

/**
 * Returns the text of a backup file, or undefined if it exceeds `MAX_BACKUP_BYTES`. `records` is
 * `{ units, residence?, memberships, listEntries, visits, trips }`; a reference to a photo that
 * `photos` lacks is dropped. Throws for a record that `parseBackup` would reject.
 */
export function serializeBackup({ records, photos, now }) {
  const fileNames = new Map(photos.map(({ fileName }) => [fileName, fileName]));
  const backup = backupSchema.parse({
    ...records,
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    memberships: renamePhotos(records.memberships, fileNames),
    photos,
  });
  const text = JSON.stringify(backup);
  return new TextEncoder().encode(text).length <= MAX_BACKUP_BYTES ? text : undefined;
}

/**
 * Returns `{ status: 'valid', backup }`, or a `status` of `notBackup`, `newerVersion` or `corrupt`.
 * A corrupt file that is well-formed JSON also has the `issuePath` of its first invalid value.
 */
export function parseBackup(text) {
  if (!text.includes(`"${BACKUP_FORMAT}"`)) return { status: 'notBackup' };
  try {
    // `trim` also removes a byte order mark.
    const content = JSON.parse(text.trim());
    if (headerSchema.parse(content).version > BACKUP_VERSION) return { status: 'newerVersion' };
    return { status: 'valid', backup: backupSchema.parse(content) };
  } catch (error) {
    return { status: 'corrupt', issuePath: error.issues?.[0].path };
  }
}
