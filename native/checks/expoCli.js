import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

const EXPO_CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/cli');
// The checks must not depend on the network or on a developer's .env file.
const BASE_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** Returns the command's standard output. A failure throws an error with its standard error. */
export function runExpo(commandArguments, { cwd = REPOSITORY_ROOT, environment } = {}) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd,
    env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns a new directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'rotunda-')));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
