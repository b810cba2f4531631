import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Nothing here needs an Expo account, and the preview's pages live in dev/. */
const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_FOLDER: 'dev/public',
};

/**
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {import('node:child_process').ChildProcess}
 */
export function spawnExpo(args, options = {}) {
  const env = { ...process.env, ...EXPO_ENV, ...options.env };
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], { stdio: 'inherit', ...options, env });
}

/**
 * Builds one minified bundle with its assets.
 *
 * @param {{ platform: string, entryFile: string, bundlePath: string, assetDirectory: string, env?: object, extraArgs?: string[] }} options
 */
export async function exportBundle({
  platform,
  entryFile,
  bundlePath,
  assetDirectory,
  env,
  extraArgs = [],
}) {
  const args = [
    '--platform',
    platform,
    '--entry-file',
    entryFile,
    '--dev',
    'false',
    '--minify',
    'true',
  ];
  const outputArgs = ['--bundle-output', bundlePath, '--assets-dest', assetDirectory];
  const [exitCode] = await once(
    spawnExpo(['export:embed', ...args, ...outputArgs, ...extraArgs], { env }),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(`Bundling ${entryFile} for ${platform} exited with ${exitCode}.`);
  }
}
