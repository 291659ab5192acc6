import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
// The Expo modules of these names write their copies of a picked file to these cache directories.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
// Mail apps, cloud drives and Android before version 10 give a JSON file the generic types.
const PICKER_MEDIA_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

/** The iOS document picker makes its own copy in `tmp/BUNDLE_ID-Inbox`. Android has no `tmp`. */
function listInboxDirectories() {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory.list().filter(({ name }) => name.endsWith('-Inbox'));
}

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

function deletePickerCopies() {
  const cacheDirectories = PICKER_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  [...cacheDirectories, ...listInboxDirectories()].forEach(deleteDirectory);
}

/** Deletes the last export, and any copy of a backup or photo that an interrupted pick left. */
async function deleteCachedFiles() {
  deleteDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  deletePickerCopies();
}

/** Android can resolve before the receiving app reads the file, so the file stays in the cache. */
async function shareJsonFile({ fileName, text }) {
  await deleteCachedFiles();
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Resolves to `{ status, text? }`, where `status` is `picked`, `canceled` or `tooLarge`. */
async function pickJsonFile(maxByteCount) {
  const { canceled, assets } = await DocumentPicker.getDocumentAsync({ type: PICKER_MEDIA_TYPES });
  if (canceled) return { status: 'canceled' };

  // The picker's own `size` is null for some Android document providers.
  const cachedCopy = new File(assets[0].uri);
  try {
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await cachedCopy.text() };
  } finally {
    deletePickerCopies();
  }
}

export const fileTransfer = { shareJsonFile, pickJsonFile, deleteCachedFiles };
