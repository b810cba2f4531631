import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN_FILE = fileURLToPath(new URL('../src/main.js', import.meta.url));

/**
 * Runs the production server in a process of its own, for callers that send no mail.
 *
 * @param {{ databaseUrl: string, port?: number }} options
 * @returns {Promise<{ url: string, port: number, stop: (signal?: string) => Promise<number | null> }>}
 *   `stop` resolves with the exit code.
 */
export async function spawnServer({ databaseUrl, port = 0 }) {
  const env = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'sign-in@example.com',
    SIGN_IN_SECRET: 's'.repeat(32),
    PORT: String(port),
  };
  const child = spawn(process.execPath, [MAIN_FILE], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exiting = once(child, 'exit');

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exiting;
    return exitCode;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const entry = JSON.parse(line);
    if (entry.msg !== 'Server listening') continue;
    setImmediate(() => child.stdout.resume());
    return { url: `http://127.0.0.1:${entry.port}`, port: entry.port, stop };
  }
  throw new Error('The server process ended before it listened.');
}
