import { Linking } from 'react-native';

/** The link that launched the app, and those that are opened while it runs. */
export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
