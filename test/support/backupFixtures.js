import { NOW } from './fixtures.js';

/** Returns the part of the app's state that a backup holds. */
export function createRecords(overrides = {}) {
  return { units: 'mi', memberships: [], listEntries: [], visits: [], trips: [], ...overrides };
}

export function createBackup(overrides = {}) {
  const header = { format: 'rotunda-backup', version: 1, exportedAt: NOW.toISOString() };
  return { ...header, photos: [], ...createRecords(overrides) };
}

/** Returns a photo that has a JPEG's signature and is `base64Length` characters long. */
export function createPhoto(fileName = 'front.jpg', base64Length = 8) {
  return { fileName, jpegBase64: '/9j/'.padEnd(base64Length, 'A') };
}
