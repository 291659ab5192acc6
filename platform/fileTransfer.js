import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies a picked file into this cache directory on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
// Mail apps, cloud drives and Android before version 10 give a JSON file the generic types.
const PICKER_MEDIA_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

async function deleteCachedFiles() {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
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
    cachedCopy.delete();
  }
}

export const fileTransfer = { shareJsonFile, pickJsonFile, deleteCachedFiles };
