// Lets `npm test` build the Chromium tests' preview while the other suites run.
import buildPreview from '../test/e2e/buildPreview.js';

await buildPreview();
