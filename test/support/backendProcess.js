import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const BACKEND_ENTRY_PATH = path.join(import.meta.dirname, '../../server/index.js');
// Matches `npm run server`.
const HEAP_LIMIT_FLAG = '--max-old-space-size=512';

/** Starts the production backend on a free loopback port and resolves once it is listening. */
export async function startBackendProcess(environment = {}) {
  const childProcess = spawn(process.execPath, [HEAP_LIMIT_FLAG, BACKEND_ENTRY_PATH], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(childProcess, 'exit');
  const [firstOutput] = await Promise.race([once(childProcess.stdout, 'data'), exitPromise]);
  const [url] = String(firstOutput).match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
  if (!url) throw new Error(`The backend did not start; output or exit code: ${firstOutput}`);
  return { childProcess, url, exitPromise };
}
