/* global require */
import { Platform } from 'react-native';

/** Only this platform's library is loaded, because Health Connect's looks up its native module on import. */
export const healthStore =
  Platform.OS === 'ios'
    ? require('./healthKit').healthKit
    : require('./healthConnect').healthConnect;
