import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { fileTransfer } from './fileTransfer.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createFile(directory, path, text = '{}') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function createPickedCopy(text) {
  const file = createFile(Paths.cache, 'DocumentPicker/copy.json', text);
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
  return file;
}

async function shareText(text) {
  await fileTransfer.shareJsonFile({ fileName: 'Rotunda backup.json', text });
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

test('reads a picked file and deletes its cached copy', async () => {
  const cachedCopy = createPickedCopy('1234');

  expect(await fileTransfer.pickJsonFile(4)).toEqual({ status: 'picked', text: '1234' });
  expect(cachedCopy.exists).toBe(false);
});

test('refuses a picked file over maxByteCount and deletes its cached copy', async () => {
  const cachedCopy = createPickedCopy('12345');

  expect(await fileTransfer.pickJsonFile(4)).toEqual({ status: 'tooLarge' });
  expect(cachedCopy.exists).toBe(false);
});

test('keeps a shared file readable after the share sheet resolves', async () => {
  const sharedFile = await shareText('{}');

  expect(await sharedFile.text()).toBe('{}');
});

test('deletes a shared file with the cached files', async () => {
  const sharedFile = await shareText('{}');

  await fileTransfer.deleteCachedFiles();

  expect(sharedFile.exists).toBe(false);
});

test("deletes the iOS picker's inbox copy and no other temporary file", async () => {
  const container = Paths.document.parentDirectory;
  const inboxCopy = createFile(container, 'tmp/app.rotunda-Inbox/backup.json');
  const unrelatedFile = createFile(container, 'tmp/download.tmp');
  createPickedCopy('{}');

  await fileTransfer.pickJsonFile(4);

  expect([inboxCopy.exists, unrelatedFile.exists]).toEqual([false, true]);
});

test('deletes a photo that an interrupted pick left in the cache', async () => {
  const photoCopy = createFile(Paths.cache, 'ImagePicker/card.jpg');

  await fileTransfer.deleteCachedFiles();

  expect(photoCopy.exists).toBe(false);
});
