// Prints the script that defines `IntentBundle.runIntent` for native/intents/IntentRuntime.swift.
import { buildSync } from 'esbuild';
import path from 'node:path';

const { outputFiles } = buildSync({
  entryPoints: [path.join(import.meta.dirname, '../intents/rules/runIntent.js')],
  bundle: true,
  format: 'iife',
  globalName: 'IntentBundle',
  minify: true,
  target: 'ios16.4',
  write: false,
});
process.stdout.write(outputFiles[0].text);
