import { findInviteCodeInUrl, getInviteUrl } from './inviteLinks';

test.each([
  'peakward://join/K7QM4XWD',
  'https://peakward.example/join/K7QM4XWD',
  'https://peakward.example/join/K7QM4XWD/?utm_source=chat',
])('%s is an invite', (url) => {
  expect(findInviteCodeInUrl(url)).toBe('K7QM4XWD');
});

test.each(['peakward://connections?code=K7QM4XWD', 'https://peakward.example/join/'])(
  '%s is not an invite',
  (url) => {
    expect(findInviteCodeInUrl(url)).toBeNull();
  },
);

test("without the server's link, an invite uses the API's address", () => {
  const ride = { inviteUrl: null, inviteCode: 'K7QM4XWD' };

  expect(getInviteUrl(ride, 'https://api.example')).toBe('https://api.example/join/K7QM4XWD');
});
