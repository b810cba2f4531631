// Builds the iOS and Android release bundles, checks them, and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { exportBundle } from './expo.mjs';

const HERMESC_BY_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_PLATFORM[process.platform]}`;
const MAX_BUNDLE_BYTES = 6_000_000;
// Fakes and test logins live in dev/, server/ and the tests, so these paths hold none.
const RELEASE_PATH_PREFIXES = [
  '/index.js',
  '/assets/',
  '/node_modules/',
  '/packages/training/src/',
  '/src/',
];
const TEST_PATH_PATTERN = /\.test\.jsx?$/;

// The reserved .invalid domain lets the bundles compile where no server has been deployed.
const env = {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.peakward.invalid',
};

const isReleasePath = (path) =>
  RELEASE_PATH_PREFIXES.some((prefix) => path.startsWith(prefix)) && !TEST_PATH_PATTERN.test(path);

// The source map names each file from the project's root. Its other sources are Metro's own.
async function listDevOnlyModules(sourceMapPath) {
  const { sources } = JSON.parse(await readFile(sourceMapPath));
  if (!sources.includes('/index.js')) throw new Error(`${sourceMapPath} does not list /index.js.`);
  return sources.filter((source) => source.startsWith('/') && !isReleasePath(source));
}

for (const platform of ['ios', 'android']) {
  const assetDirectory = `build/${platform}`;
  const bundlePath = `${assetDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const extraArgs = ['--sourcemap-output', sourceMapPath];
  await mkdir(assetDirectory, { recursive: true });
  await exportBundle({
    platform,
    entryFile: 'index.js',
    bundlePath,
    assetDirectory,
    env,
    extraArgs,
  });

  const devOnlyModules = await listDevOnlyModules(sourceMapPath);
  if (devOnlyModules.length > 0) {
    throw new Error(`${bundlePath} contains dev-only modules: ${devOnlyModules.join(', ')}`);
  }
  const bundle = await readFile(bundlePath);
  if (!bundle.includes(env.EXPO_PUBLIC_API_URL)) {
    throw new Error(`${bundlePath} lacks EXPO_PUBLIC_API_URL ${env.EXPO_PUBLIC_API_URL}.`);
  }
  if (bundle.length > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }

  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', `${assetDirectory}/index.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB minified, compiled to ${assetDirectory}/index.hbc`,
  );
}
