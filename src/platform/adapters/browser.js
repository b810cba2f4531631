import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions?package=app.peakward',
});

/** The system's browser, which shares no cookies or passwords with the app. */
export const browser = {
  async authorize(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
  openPage: (url) => openBrowserAsync(url),
  openStoreSubscriptions: () => Linking.openURL(SUBSCRIPTIONS_URL),
};
