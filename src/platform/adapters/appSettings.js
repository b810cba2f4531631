import { Linking } from 'react-native';

/** Where the rider grants a permission that the system no longer asks for. */
export const appSettings = { open: () => Linking.openSettings() };
