import { trigger } from 'react-native-haptic-feedback';

/** The system's haptic patterns. */
export const haptics = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
  playWarning: () => trigger('notificationWarning'),
};
