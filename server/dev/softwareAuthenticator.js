// A WebAuthn authenticator with real ES256 keys: https://www.w3.org/TR/webauthn-3/#sctn-authenticator-data
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { encodeCBOR } from '@levischuck/tiny-cbor';

/** @typedef {{ id: string, privateKey: string }} SoftwareKey */
/** @typedef {{ origin?: string, isUserVerified?: boolean }} Conditions The default is an iPhone's. */

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };
const ID_BYTE_COUNT = 16;
const AAGUID = Buffer.alloc(16);
// Synced passkeys always report 0.
const SIGNATURE_COUNT = Buffer.alloc(4);

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest();
const encodeBase64url = (bytes) => Buffer.from(bytes).toString('base64url');

function buildHeader(rpId, { isUserVerified = true }, extraFlags = 0) {
  const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
  return Buffer.concat([hashBytes(rpId), Buffer.of(flags), SIGNATURE_COUNT]);
}

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return encodeCBOR(
    new Map([
      [1, 2], // Key type: EC2
      [3, -7], // Algorithm: ES256
      [-1, 1], // Curve: P-256
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

function buildCredential(id, response) {
  const entries = Object.entries(response).map(([name, bytes]) => [name, encodeBase64url(bytes)]);
  return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) };
}

/**
 * @param {{ challenge: string, rp: { id: string } }} options From the server.
 * @param {Conditions} [conditions]
 * @returns {{ key: SoftwareKey, credential: object }} `credential` goes back to the server.
 */
export function createPasskey({ challenge, rp }, conditions = {}) {
  const { origin = `https://${rp.id}` } = conditions;
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const idBytes = randomBytes(ID_BYTE_COUNT);
  const authData = Buffer.concat([
    buildHeader(rp.id, conditions, FLAGS.hasCredential),
    AAGUID,
    Buffer.of(0, ID_BYTE_COUNT),
    idBytes,
    encodeCoseKey(publicKey),
  ]);
  const attestation = { fmt: 'none', attStmt: new Map(), authData };
  const id = encodeBase64url(idBytes);
  return {
    key: { id, privateKey: privateKey.export({ format: 'pem', type: 'pkcs8' }) },
    credential: buildCredential(id, {
      clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin }),
      attestationObject: encodeCBOR(new Map(Object.entries(attestation))),
    }),
  };
}

/**
 * @param {SoftwareKey} key
 * @param {{ challenge: string, rpId: string }} options From the server.
 * @param {Conditions} [conditions]
 * @returns {object} The assertion that goes back to the server.
 */
export function signChallenge(key, { challenge, rpId }, conditions = {}) {
  const { origin = `https://${rpId}` } = conditions;
  const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
  const authenticatorData = buildHeader(rpId, conditions);
  const signedBytes = Buffer.concat([authenticatorData, hashBytes(clientDataJSON)]);
  const signature = sign('sha256', signedBytes, key.privateKey);
  return buildCredential(key.id, { clientDataJSON, authenticatorData, signature });
}
