import { Passkey } from 'react-native-passkey';

const CODE_BY_LIBRARY_ERROR = {
  NoCredentials: 'noPasskey',
  CredentialAlreadyExists: 'passkeyExists',
};

async function runCeremony(ceremony) {
  try {
    const credential = await ceremony;
    // The library's types leave both optional, and the server requires them.
    return { rawId: credential.id, ...credential, type: 'public-key' };
  } catch ({ error, message }) {
    if (error === 'UserCancelled') return null;
    const code = CODE_BY_LIBRARY_ERROR[error] ?? 'passkeyFailed';
    throw Object.assign(new Error(message), { code });
  }
}

/** @type {import('../accountServices').Passkeys} */
export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: (options) => runCeremony(Passkey.create(options)),
  sign: (options) => runCeremony(Passkey.get(options)),
};
