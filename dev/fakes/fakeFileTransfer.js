import * as DocumentPicker from 'expo-document-picker';

let downloadUrl;

async function deleteCachedFiles() {
  URL.revokeObjectURL(downloadUrl);
}

async function shareJsonFile({ fileName, text }) {
  await deleteCachedFiles();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
}

async function pickJsonFile(maxByteCount) {
  const { canceled, assets } = await DocumentPicker.getDocumentAsync({ base64: false });
  if (canceled) return { status: 'canceled' };

  const [{ file }] = assets;
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await file.text() };
}

/** Stands in for the share sheet with a download, and for the file picker with a file input. */
export const fileTransfer = { shareJsonFile, pickJsonFile, deleteCachedFiles };
