import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

// Android writes a row of any size but cannot read one over 2 MB; a UTF-16 unit takes up to 3 bytes.
const MAX_ROW_LENGTH = 500_000;
const CHUNK_LIST_PREFIX = 'chunks:';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_ROW_LENGTH;
    // Half of a surrogate pair does not survive native UTF-8 encoding.
    if (text.codePointAt(endIndex - 1) > MAX_SINGLE_UNIT_CODE_POINT) endIndex += 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

async function findKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Resolves to the chunks of the value at `key`, with null for each chunk that is missing. */
async function readChunks(key) {
  const row = await AsyncStorage.getItem(key);
  if (row === null) return [];
  if (!row.startsWith(CHUNK_LIST_PREFIX)) return [row];

  const chunkKeys = row.slice(CHUNK_LIST_PREFIX.length).split(',');
  return Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
}

/** Resolves to null if `key` has no value. Rejects if the value is incomplete. */
export async function readValue(key) {
  const chunks = await readChunks(key);
  // The remaining chunks can form valid JSON, which would hide the loss.
  if (chunks.includes(null)) throw new Error(`Chunk ${chunks.indexOf(null)} of ${key} is missing`);
  return chunks.length > 0 ? chunks.join('') : null;
}

/** The row at `key` is replaced last, so an interrupted write leaves the previous value whole. */
export async function writeValue(key, text) {
  const obsoleteKeys = await findKeys(`${key}:chunk:`);
  let row = text;
  if (text.length > MAX_ROW_LENGTH) {
    const entries = splitIntoChunks(text).map((chunk) => [`${key}:chunk:${randomUUID()}`, chunk]);
    await AsyncStorage.multiSet(entries);
    row = CHUNK_LIST_PREFIX + entries.map(([chunkKey]) => chunkKey).join(',');
  }
  await AsyncStorage.setItem(key, row);
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
}

/** Copies every remaining chunk of the value at `key` to a new key that only `deleteValue` removes. */
export async function archiveValue(key) {
  const chunks = await readChunks(key);
  if (chunks.length > 0) await writeValue(`${key}:archive:${randomUUID()}`, chunks.join(''));
}

/** Deletes the value at `key` with its chunks and archived copies. */
export async function deleteValue(key) {
  await AsyncStorage.multiRemove([key, ...(await findKeys(`${key}:`))]);
}
