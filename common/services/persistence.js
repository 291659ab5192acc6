import { create } from 'zustand';
import {
  mergeChanges,
  NewerVersionError,
  parseState,
  serializeState,
  validateChanges,
} from '../rules/storedState.js';
import { archiveValue, deleteValue, readValue, writeValue } from './keyValueStorage.js';

/** Maps a store's name to `unreadable`, `newerVersion`, `writeFailed` or undefined. */
export const useStorageFaults = create(() => ({}));

const persistersByStore = new Map();

/**
 * Mirrors one store in AsyncStorage. zustand's `persist` middleware is not used because it
 * overwrites data that it could not read and does not report failed writes.
 */
class StorePersister {
  isWritable = false;
  savedState = {};
  lastOperation = Promise.resolve();

  constructor(store, definition) {
    this.store = store;
    this.definition = definition;
    this.key = `rotunda:${definition.name}`;
    store.subscribe(() => this.saveState());
  }

  setFault(fault) {
    const { name } = this.definition;
    if (useStorageFaults.getState()[name] !== fault) useStorageFaults.setState({ [name]: fault });
  }

  /** Runs storage operations in order. A failure sets a fault and resolves to false. */
  enqueueOperation(failureFault, operation) {
    this.lastOperation = this.lastOperation.then(operation).catch((error) => {
      this.setFault(error instanceof NewerVersionError ? 'newerVersion' : failureFault);
      return false;
    });
    return this.lastOperation;
  }

  async writeState() {
    const state = this.store.getState();
    // One invalid record would make the whole value unreadable at the next launch.
    validateChanges(state, this.savedState, this.definition.schema);
    await writeValue(this.key, serializeState(state, this.definition.version));
    return this.markSaved(state);
  }

  markSaved(state) {
    this.savedState = state;
    this.isWritable = true;
    this.setFault(undefined);
    return true;
  }

  /** Keeps the changes made while `storedState` could not be read. */
  applyStoredState(storedState) {
    const { mergeStates = mergeChanges } = this.definition;
    const initialState = this.store.getInitialState();
    this.store.setState(
      (state) =>
        state === initialState
          ? storedState
          : { ...storedState, ...mergeStates(storedState, state, initialState) },
      true,
    );
  }

  loadState() {
    return this.enqueueOperation('unreadable', async () => {
      // Android can remount the app in a live process, where memory is newer than storage.
      if (this.isWritable) return true;
      const text = await readValue(this.key);
      const storedValues = text === null ? {} : parseState(text, this.definition);
      const storedState = { ...this.store.getInitialState(), ...storedValues };
      this.applyStoredState(storedState);
      return this.markSaved(storedState);
    });
  }

  saveState() {
    return this.enqueueOperation('writeFailed', () => {
      if (!this.isWritable) return false;
      return this.store.getState() === this.savedState || this.writeState();
    });
  }

  archiveState() {
    return this.enqueueOperation('unreadable', async () => {
      await archiveValue(this.key);
      return this.writeState();
    });
  }

  eraseState() {
    const state = this.store.getState();
    const impersonalEntries = this.definition.impersonalKeys.map((key) => [key, state[key]]);
    this.store.setState(
      { ...this.store.getInitialState(), ...Object.fromEntries(impersonalEntries) },
      true,
    );
    return this.enqueueOperation('writeFailed', async () => {
      await deleteValue(this.key);
      return this.writeState();
    });
  }
}

/**
 * Creates a zustand store whose every change is saved once `loadStores` has read it.
 *
 * @param {object} definition
 * @param {string} definition.name Suffix of the storage key.
 * @param {number} definition.version
 * @param {object} definition.schema zod schema of the state.
 * @param {object} definition.initialState
 * @param {object} [definition.migrations] `migrations[n]` converts version `n` to `n + 1`.
 * @param {string[]} [definition.impersonalKeys] State keys that `eraseStores` keeps.
 * @param {Function} [definition.mergeStates] Combines `(storedState, unsavedState)` when a read
 *   succeeds after the state has changed. The default is `mergeChanges`.
 */
export function createPersistentStore({ initialState, impersonalKeys = [], ...definition }) {
  const store = create(() => initialState);
  persistersByStore.set(store, new StorePersister(store, { ...definition, impersonalKeys }));
  return store;
}

async function runForEachPersister(operation) {
  const results = await Promise.all([...persistersByStore.values()].map(operation));
  return results.every(Boolean);
}

/** Reads every store that has not loaded yet. Resolves to true if all are readable. */
export function loadStores() {
  return runForEachPersister((persister) => persister.loadState());
}

/** Resolves to true once the current state of `store` is in storage, or false if it cannot be. */
export function saveStore(store) {
  return persistersByStore.get(store).saveState();
}

/** Repeats every failed read and write. Resolves to true if no fault remains. */
export function retryStores() {
  return runForEachPersister(
    async (persister) => (await persister.loadState()) && persister.saveState(),
  );
}

/** Archives a copy of each unreadable value, so that its store can save again. */
export function archiveUnreadableStores() {
  const faults = useStorageFaults.getState();
  return runForEachPersister(
    (persister) => faults[persister.definition.name] !== 'unreadable' || persister.archiveState(),
  );
}

/** Deletes all personal data of every store, archived copies included. */
export function eraseStores() {
  return runForEachPersister((persister) => persister.eraseState());
}

/** Finishes pending writes and returns every store to its state before `loadStores`. */
export function unloadStores() {
  return runForEachPersister(async (persister) => {
    await persister.lastOperation;
    persister.isWritable = false;
    persister.store.setState(persister.store.getInitialState(), true);
    return true;
  });
}
