import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import {
  archiveUnreadableStores,
  createPersistentStore,
  eraseStores,
  loadStores,
  retryStores,
  saveStore,
  unloadStores,
  useStorageFaults,
} from './persistence.js';

const STORAGE_KEY = 'rotunda:notes';
const TRUNCATED_TEXT = '{"version":2,"state":{"notes":["fir';
const NEWER_VERSION_TEXT = '{"version":3,"state":{"entries":[]}}';
const LARGE_NOTE = `a${'🏛'.repeat(600_000)}`;

const store = createPersistentStore({
  name: 'notes',
  version: 2,
  schema: z.object({ notes: z.array(z.string()) }),
  initialState: { notes: [] },
  migrations: { 1: ({ note }) => ({ notes: [note] }) },
  impersonalKeys: ['fontSize'],
});

async function loadText(text) {
  await AsyncStorage.setItem(STORAGE_KEY, text);
  await loadStores();
}

function saveNotes(notes) {
  store.setState({ notes });
  return saveStore(store);
}

async function reloadNotes() {
  await unloadStores();
  await loadStores();
  return store.getState().notes;
}

async function getStoredRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, row]) => row);
}

beforeEach(async () => {
  await unloadStores();
  await AsyncStorage.clear();
});

describe('loading', () => {
  test('writes nothing before the stored state has loaded', async () => {
    await saveNotes(['early']);

    expect(await getStoredRows()).toEqual([]);
  });

  test('saves a change without an explicit save call', async () => {
    await loadStores();

    store.setState({ notes: ['first'] });

    expect(await reloadNotes()).toEqual(['first']);
  });

  test('migrates an older version', async () => {
    await loadText('{"version":1,"state":{"note":"old"}}');

    expect(store.getState().notes).toEqual(['old']);
  });
});

describe.each([
  ['truncated JSON', TRUNCATED_TEXT, 'unreadable'],
  ['an invalid state', '{"version":2,"state":{"notes":7}}', 'unreadable'],
  ['a newer version', NEWER_VERSION_TEXT, 'newerVersion'],
])('stored text with %s', (_description, text, expectedFault) => {
  test(`is reported as ${expectedFault}`, async () => {
    await loadText(text);

    expect(useStorageFaults.getState().notes).toBe(expectedFault);
  });

  test('is not overwritten by a change or a retry', async () => {
    await loadText(text);

    await saveNotes(['new']);
    await retryStores();

    expect(await getStoredRows()).toEqual([text]);
  });
});

describe('a retry after a failed read', () => {
  async function failLoad() {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
    await loadStores();
  }

  test('keeps the stored records and those added since the failure', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, '{"version":2,"state":{"notes":["stored"]}}');
    await failLoad();
    await saveNotes(['added']);

    await retryStores();

    expect(await reloadNotes()).toEqual(['stored', 'added']);
  });

  test('keeps a stored value that has not changed since the failure', async () => {
    await AsyncStorage.setItem(
      STORAGE_KEY,
      '{"version":2,"state":{"notes":["stored"],"fontSize":12}}',
    );
    await failLoad();
    store.setState({ fontSize: 15 });

    await retryStores();

    expect(store.getState()).toEqual({ notes: ['stored'], fontSize: 15 });
  });

  test('saves the added records if storage was empty', async () => {
    await failLoad();
    await saveNotes(['added']);

    await retryStores();

    expect(await reloadNotes()).toEqual(['added']);
  });
});

describe('a state that fails its schema', () => {
  beforeEach(async () => {
    await loadStores();
    await saveNotes(['valid']);
    await saveNotes(['valid', 7]);
  });

  test('is reported as a failed write', () => {
    expect(useStorageFaults.getState().notes).toBe('writeFailed');
  });

  test('leaves the previous state readable', async () => {
    expect(await reloadNotes()).toEqual(['valid']);
  });
});

describe('a value whose middle chunk is missing', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet([
      [`${STORAGE_KEY}:chunk:1`, '{"version":2,"state":{"notes":["first",'],
      [`${STORAGE_KEY}:chunk:3`, '"third"]}}'],
    ]);
    await loadText(`chunks:${STORAGE_KEY}:chunk:1,${STORAGE_KEY}:chunk:2,${STORAGE_KEY}:chunk:3`);
  });

  test('is unreadable although the other chunks form a valid state', () => {
    expect(useStorageFaults.getState().notes).toBe('unreadable');
  });

  test('has its other chunks archived', async () => {
    await archiveUnreadableStores();

    expect(await getStoredRows()).toContain('{"version":2,"state":{"notes":["first","third"]}}');
  });
});

describe('archiving', () => {
  test('keeps the unreadable text beside the new state', async () => {
    await loadText(TRUNCATED_TEXT);
    await saveNotes(['new']);

    await archiveUnreadableStores();

    expect(await getStoredRows()).toEqual([
      '{"version":2,"state":{"notes":["new"]}}',
      TRUNCATED_TEXT,
    ]);
  });

  test('leaves a newer version where the newer app will find it', async () => {
    await loadText(NEWER_VERSION_TEXT);

    await archiveUnreadableStores();

    expect(await getStoredRows()).toEqual([NEWER_VERSION_TEXT]);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await loadStores();
    await saveNotes([LARGE_NOTE]);
    // The change and the explicit save each attempt a write.
    const error = new Error('Disk full');
    AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await saveNotes(['second', LARGE_NOTE]);
  });

  test('is reported', () => {
    expect(useStorageFaults.getState().notes).toBe('writeFailed');
  });

  test('leaves the previous state readable', async () => {
    expect(await reloadNotes()).toHaveLength(1);
  });

  test('is completed by a retry', async () => {
    await retryStores();

    expect(await reloadNotes()).toHaveLength(2);
  });
});

describe('a state over 2 MB', () => {
  beforeEach(loadStores);

  test("is stored in rows below Android's read limit", async () => {
    await saveNotes([LARGE_NOTE]);

    const byteCounts = (await getStoredRows()).map((row) => Buffer.byteLength(row));

    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  });

  test.each(['', 'b'])('is never split inside a surrogate pair (prefix "%s")', async (prefix) => {
    await saveNotes([prefix + LARGE_NOTE]);

    expect((await getStoredRows()).every((row) => row.isWellFormed())).toBe(true);
  });

  test('leaves no chunk behind when it shrinks', async () => {
    await saveNotes([LARGE_NOTE]);

    await saveNotes([]);

    expect(await AsyncStorage.getAllKeys()).toEqual([STORAGE_KEY]);
  });
});

test('erasing keeps only impersonal keys, and no archived copy', async () => {
  await loadText(TRUNCATED_TEXT);
  await archiveUnreadableStores();
  store.setState({ notes: ['private'], fontSize: 15 });

  await eraseStores();

  expect(await getStoredRows()).toEqual(['{"version":2,"state":{"notes":[],"fontSize":15}}']);
});
