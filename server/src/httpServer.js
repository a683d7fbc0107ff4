import { once } from 'node:events';
import { createServer } from 'node:http';
import { SetupError } from './commandLine.js';

const SERVER_OPTIONS = {
  // A stalled upload holds a concurrency slot until this timeout. The app gives up after 30 s.
  requestTimeout: 30_000,
  headersTimeout: 30_000,
  connectionsCheckingInterval: 5000,
  // Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
  keepAliveTimeout: 65_000,
};
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startHttpServer(app, { HOST, PORT }) {
  const server = createServer(SERVER_OPTIONS, app).listen(PORT, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on ${HOST}:${PORT} (${error.code}). Change HOST or PORT.`);
  }
  return server;
}

/** Stops accepting connections, and resolves when the requests in flight have finished. */
export async function stopHttpServer(server, { MODEL_TIMEOUT_MS }) {
  // close() leaves a keep-alive connection open if it becomes idle after the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SERVER_OPTIONS.requestTimeout + MODEL_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** The listeners stay installed: Ctrl+C under npm delivers the signal twice. */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
