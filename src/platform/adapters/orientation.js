import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** The app starts in portrait. A screen that allows rotation locks it again when it closes. */
export const orientation = {
  allowRotation: () => lockAsync(OrientationLock.DEFAULT),
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
