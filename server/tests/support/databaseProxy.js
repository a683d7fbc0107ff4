import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy that lets a test take PostgreSQL away without stopping it. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopForwarding() {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }
  function resumeForwarding() {
    isAvailable = true;
  }
  onTestFinished(() => {
    stopForwarding();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, stopForwarding, resumeForwarding };
}
