import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { loadClockOffset } from './previewState';

// With the dev server down, the app still starts, on the last known clock.
const clockLoading = loadClockOffset().catch(console.warn);

Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), clockLoading]).then(() => {
  // Skia's modules read CanvasKit when they are first evaluated, so the app is required after it.
  registerRootComponent(require('./PreviewApp').PreviewApp);
});
