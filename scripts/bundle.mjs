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
const DEV_ONLY_MARKERS = ['preview:offline', '/dev/', 'subscriber@example.com'];

// The reserved .invalid domain lets the bundles compile where no server has been deployed.
const env = {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.peakward.invalid',
};

for (const platform of ['ios', 'android']) {
  const assetDirectory = `build/${platform}`;
  const bundlePath = `${assetDirectory}/index.bundle`;
  await mkdir(assetDirectory, { recursive: true });
  await exportBundle({ platform, entryFile: 'index.js', bundlePath, assetDirectory, env });

  const bundle = await readFile(bundlePath);
  const marker = DEV_ONLY_MARKERS.find((text) => bundle.includes(text));
  if (marker) throw new Error(`${bundlePath} contains the dev-only text "${marker}".`);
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
