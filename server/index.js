import { parseConfig } from './config.js';
import { createServer } from './createServer.js';
import { loadPassSigner } from './pass/passSigner.js';
import { startServer } from './startServer.js';

try {
  const config = parseConfig(process.env);
  const passSigner = config.passSigning && loadPassSigner(config.passSigning);
  await startServer(createServer(config, { passSigner }), config);
} catch (error) {
  console.error(`The backend failed to start. ${error.message}`);
  process.exitCode = 1;
}
