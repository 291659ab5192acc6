import backupV1 from '../../test/fixtures/backupV1.json';
import { createBackup, createPhoto, createRecords } from '../../test/support/backupFixtures.js';
import { createMembership, NOW } from '../../test/support/fixtures.js';
import { createVisit } from '../../test/support/visitFixtures.js';
import { parseBackup, serializeBackup } from './backupFile.js';
import { describeImportFailure } from './backupText.js';

const createText = (overrides) => JSON.stringify(createBackup(overrides));

function createTextWithPhoto(photo) {
  const memberships = [createMembership({ frontPhotoFileName: photo.fileName })];
  return createText({ memberships, photos: [photo] });
}

test('reads a file saved with a byte order mark, indentation and CRLF', () => {
  const text = `\uFEFF${JSON.stringify(createBackup(), null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(parseBackup(text)).toEqual({ status: 'valid', backup: createBackup() });
});

test('converts every timestamp that has a UTC offset to UTC', () => {
  const replaceTimestamps = (timestamp) =>
    JSON.stringify(backupV1).replace(/[\d-]{10}T[\d:.]+Z/g, timestamp);

  const { backup } = parseBackup(replaceTimestamps('2027-01-05T20:30:00-06:00'));

  expect(backup).toEqual(JSON.parse(replaceTimestamps('2027-01-06T02:30:00.000Z')));
});

test.each([
  ['an empty file', 'notBackup', ''],
  ['JSON of another app', 'notBackup', '{"version":1,"items":[]}'],
  ['a later version with other fields', 'newerVersion', '{"format":"rotunda-backup","version":2}'],
  ['a truncated file', 'corrupt', createText().slice(0, -10)],
  ['a missing collection', 'corrupt', createText({ visits: undefined })],
  [
    'a repeated membership id',
    'corrupt',
    createText({ memberships: [createMembership(), createMembership()] }),
  ],
  [
    'a card whose photo is absent',
    'corrupt',
    createText({ memberships: [createMembership({ backPhotoFileName: 'back.jpg' })] }),
  ],
])('reports %s as %s', (_title, expectedStatus, text) => {
  expect(parseBackup(text).status).toBe(expectedStatus);
});

test('names the first invalid record', () => {
  const text = createText({ visits: [createVisit(), createVisit({ rating: 6 })] });

  expect(describeImportFailure(parseBackup(text))).toMatch('Visit 2 in it is damaged.');
});

test.each(['../front.jpg', '/front.jpg', 'a/b.jpg', '..\\a.jpg', '%2e%2e%2fa.jpg', 'a.json'])(
  'rejects the photo file name %s',
  (fileName) => {
    expect(parseBackup(createTextWithPhoto(createPhoto(fileName))).status).toBe('corrupt');
  },
);

test.each([
  ['/9j/AA==', 'valid'],
  ['/9j/AAA', 'corrupt'],
  ['/9j/A=AA', 'corrupt'],
  ['/9j/A!AA', 'corrupt'],
  ['iVBORw0K', 'corrupt'],
])('reports the photo content %s as %s', (jpegBase64, expectedStatus) => {
  const text = createTextWithPhoto({ fileName: 'front.jpg', jpegBase64 });

  expect(parseBackup(text).status).toBe(expectedStatus);
});

test('exports a card without the reference to a missing photo', () => {
  const memberships = [createMembership({ frontPhotoFileName: 'front.jpg' })];

  const text = serializeBackup({ records: createRecords({ memberships }), photos: [], now: NOW });

  expect(parseBackup(text).backup.memberships).toEqual([createMembership()]);
});

test('measures the export limit in UTF-8 bytes', () => {
  const records = createRecords({ visits: [createVisit({ note: '館'.repeat(6_700_000) })] });

  expect(serializeBackup({ records, photos: [], now: NOW })).toBeUndefined();
});
