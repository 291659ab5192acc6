import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { fileTransfer } from './fileTransfer.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createPickedCopy(text) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true });
  file.write(text);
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
