// Relative to the app's private directory. native/intents/IntentRuntime.swift reads the same paths.
export const DATASET_PATH = 'intents/dataset.json';
export const DATA_VERSION_PATH = 'intents/dataVersion.txt';

/** Holds all personal data of the voice actions, so "Delete all my data" removes it. */
export const PERSONAL_INTENT_DIRECTORY = 'intents/personal';
export const SNAPSHOT_PATH = `${PERSONAL_INTENT_DIRECTORY}/snapshot.json`;
export const MUTATION_DIRECTORY = `${PERSONAL_INTENT_DIRECTORY}/mutations`;
