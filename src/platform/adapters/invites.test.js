import { Linking } from 'react-native';
import Share from 'react-native-share';
import { links } from './links';
import { share } from './share';

jest.mock('expo-file-system', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const INVITE_URL = 'https://peakward.example/join/K7QM4XWD';

test('the link that launched the app is reported', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);

  expect(await links.getInitialUrl()).toBe(INVITE_URL);
});

test('a link that is opened while the app runs is reported', () => {
  const onUrl = jest.fn();
  links.subscribe(onUrl);

  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url: INVITE_URL });

  expect(onUrl).toHaveBeenCalledWith(INVITE_URL);
});

test('text is shared as a message, and closing the sheet is no error', async () => {
  await share.shareText(INVITE_URL);

  expect(Share.open).toHaveBeenCalledWith({ message: INVITE_URL, failOnCancel: false });
});
