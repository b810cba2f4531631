// The library's own JavaScript runs above a mock of its native module.
function setUpPasskeys(native) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
  NativeModules.Passkey = native;
  return require('./passkeys').passkeys;
}

const rejectWithCode = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

test('a credential is completed for the server', async () => {
  const passkeys = setUpPasskeys({ get: async () => JSON.stringify({ id: 'abc', response: {} }) });
  expect(await passkeys.sign({})).toMatchObject({ rawId: 'abc', type: 'public-key' });
});

test('a cancelled ceremony gives null', async () => {
  const passkeys = setUpPasskeys({ create: rejectWithCode('UserCancelled') });
  expect(await passkeys.create({})).toBeNull();
});

test.each([
  ['NoCredentials', 'noPasskey'],
  ['CredentialAlreadyExists', 'passkeyExists'],
  ['BadConfiguration', 'passkeyFailed'],
])('the native error %s has the code %s', async (nativeCode, code) => {
  const passkeys = setUpPasskeys({ get: rejectWithCode(nativeCode) });
  await expect(passkeys.sign({})).rejects.toMatchObject({ code });
});
