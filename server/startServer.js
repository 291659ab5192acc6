import closeWithGrace from 'close-with-grace';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Listens on `host` and `port`. A signal or uncaught error drains requests, then exits. */
export async function startServer(app, { host, port }) {
  await app.listen({ host, port });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'shutting down');
    // Node closes only the keep-alive connections that are idle at the moment of close().
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    await app.close();
  });
}
