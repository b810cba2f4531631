import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Forwards TCP connections from a loopback port, so that a test can take a service away without
 * stopping it for other tests.
 *
 * @param {string} targetUrl
 * @param {number} defaultPort For a `targetUrl` without a port.
 * @returns {Promise<{ url: string, setBroken: (isBroken: boolean) => void, close: () => void }>}
 */
export async function startBreakableProxy(targetUrl, defaultPort) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set();
  let isBroken = false;

  const server = createServer((socket) => {
    if (isBroken) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function setBroken(value) {
    isBroken = value;
    if (isBroken) sockets.forEach((socket) => socket.destroy());
  }

  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    setBroken,
    close() {
      setBroken(true);
      server.close();
    },
  };
}
