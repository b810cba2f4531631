import { cp, mkdir } from 'node:fs/promises';
import { exportBundle } from '../../scripts/expo.mjs';

export const PREVIEW_DIRECTORY = 'build/preview';

// With a cold cache, the minifier and the worker threads more than double the CPU time.
const BUNDLER_ARGS = ['--minify', 'false', '--max-workers', '1'];

/** Builds the preview as static files. Set `REUSE_PREVIEW=1` to rerun tests on the last build. */
export default async function buildPreview() {
  if (process.env.REUSE_PREVIEW) return;
  await cp('dev/public', PREVIEW_DIRECTORY, { recursive: true });
  for (const directory of ['dev', 'dev/panel']) {
    await mkdir(`${PREVIEW_DIRECTORY}/${directory}`, { recursive: true });
    await exportBundle({
      platform: 'web',
      entryFile: `${directory}/index.js`,
      bundlePath: `${PREVIEW_DIRECTORY}/${directory}/index.bundle`,
      assetDirectory: PREVIEW_DIRECTORY,
      extraArgs: BUNDLER_ARGS,
    });
  }
}
