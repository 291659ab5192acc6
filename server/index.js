import { parseConfig } from './config.js';
import { createServer } from './createServer.js';
import { startServer } from './startServer.js';

const config = parseConfig(process.env);
await startServer(createServer(config), config);
