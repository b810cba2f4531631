import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const UNUSED_SMTP_URL = 'smtp://unused.invalid';

/**
 * @param {string} path Relative to `server/`.
 * @param {Record<string, string>} environment Replaces that of this process.
 * @returns {{ child: import('node:child_process').ChildProcess, exitCode: Promise<number | null> }}
 */
export function spawnScript(path, environment) {
  const file = fileURLToPath(new URL(`../${path}`, import.meta.url));
  const child = spawn(process.execPath, [file], { env: environment });
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

/**
 * Starts the production entry point as its own process.
 *
 * @param {{ databaseUrl: string, smtpUrl?: string, port?: number }} options By default, the port is
 *   a free one and no mail can be sent.
 * @returns {Promise<ReturnType<typeof spawnScript> & {
 *   url: string, port: number, logEntries: object[], stop: (signal?: string) => Promise<number | null>
 * }>} `stop` resolves with the exit code.
 */
export async function startServerProcess({ databaseUrl, smtpUrl = UNUSED_SMTP_URL, port = 0 }) {
  const { child, exitCode } = spawnScript('src/main.js', {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'sign-in@example.com',
    SIGN_IN_SECRET: 's'.repeat(32),
    PORT: String(port),
  });
  child.stderr.pipe(process.stderr);
  const logEntries = [];
  const listeningPort = await new Promise((resolve, reject) => {
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}.`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Server listening') resolve(entry.port);
    });
  });

  function stopServer(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  const url = `http://127.0.0.1:${listeningPort}`;
  return { child, exitCode, url, port: listeningPort, logEntries, stop: stopServer };
}
