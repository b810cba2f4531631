const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const canvasKitLoading = initCanvasKit();

/**
 * Provides the CanvasKit that Skia's mock draws with. Skia's own environment loads it again for each
 * test file, and never releases a file's memory.
 */
module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitLoading;
  }
};
