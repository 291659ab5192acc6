import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a directory that is deleted when the node:test `context` ends. */
export function createTemporaryDirectory(context) {
  const directory = mkdtempSync(path.join(tmpdir(), 'rotunda-'));
  context.after(() => rmSync(directory, { recursive: true }));
  return directory;
}
