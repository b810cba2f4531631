import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// The default tag is shared with other callers, such as Expo's development tools.
const TAG = 'peakward';

let activationCount = 0;

/** Stops the screen from locking until each `activate` has had its `deactivate`. */
export const keepAwake = {
  async activate() {
    activationCount += 1;
    // Android keeps a tag whose activity was destroyed, and then sets no flag on the next activity.
    // The native module runs these calls in order.
    await Promise.all([deactivateKeepAwake(TAG), activateKeepAwakeAsync(TAG)]);
  },
  async deactivate() {
    activationCount = Math.max(0, activationCount - 1);
    if (activationCount === 0) await deactivateKeepAwake(TAG);
  },
};
