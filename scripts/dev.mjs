// Starts the dev server, then Metro, and prints the preview's address. Either one ending stops both.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { spawnExpo } from './expo.mjs';

const apiPort = process.env.PORT ?? '4000';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const apiUrl = `http://127.0.0.1:${apiPort}`;

function stopTogether(child) {
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  return child;
}

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages yet. Run: npm ci --prefix server');
  process.exit(1);
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

const server = stopTogether(
  spawn(process.execPath, ['dev/main.js'], { cwd: 'server', stdio: ['ignore', 'pipe', 'inherit'] }),
);
server.stdout.pipe(process.stdout);
// The server prints nothing to stdout until it is listening.
await once(server.stdout, 'data');

const metro = stopTogether(
  spawnExpo(['start', '--localhost', '--port', metroPort], {
    env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? apiUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  }),
);
metro.stdout.on('data', (chunk) => {
  const query = process.env.PORT ? `?api=${apiUrl}` : '';
  const isReady = String(chunk).includes('Waiting on');
  process.stdout.write(
    isReady ? `\nPreview: http://localhost:${metroPort}/preview.html${query}\n\n` : chunk,
  );
});
