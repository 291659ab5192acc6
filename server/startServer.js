/** Listens on `host` and `port`, and closes `app` on SIGINT or SIGTERM. */
export async function startServer(app, { host, port }) {
  await app.listen({ host, port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
}
