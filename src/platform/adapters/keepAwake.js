import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// The default tag is shared with other callers, such as Expo's development tools.
const TAG = 'recording';

/** Stops the screen from locking. */
export const keepAwake = {
  activate: () => activateKeepAwakeAsync(TAG),
  deactivate: () => deactivateKeepAwake(TAG),
};
