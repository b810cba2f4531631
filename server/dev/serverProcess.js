import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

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
 * Starts the production entry point as its own process, on a free port.
 *
 * @param {{ databaseUrl: string, smtpUrl: string }} addresses
 * @returns {Promise<ReturnType<typeof spawnScript> & { url: string, logEntries: object[], stop: () => Promise<unknown> }>}
 */
export async function startServerProcess({ databaseUrl, smtpUrl }) {
  const { child, exitCode } = spawnScript('src/main.js', {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'sign-in@example.com',
    SIGN_IN_SECRET: 's'.repeat(32),
    PORT: '0',
  });
  const logEntries = [];
  const port = await new Promise((resolve, reject) => {
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}.`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Server listening') resolve(entry.port);
    });
  });

  function stop() {
    child.kill();
    return exitCode;
  }
  return { child, exitCode, url: `http://127.0.0.1:${port}`, logEntries, stop };
}
