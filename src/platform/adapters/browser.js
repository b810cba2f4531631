import { openAuthSessionAsync } from 'expo-web-browser';

/** The system's authentication browser, which shares no cookies or passwords with the app. */
export const browser = {
  async authorize(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
