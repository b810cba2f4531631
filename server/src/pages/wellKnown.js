import express from 'express';

const ANDROID_PACKAGE_NAME = 'app.peakward';

function describeAppleApp({ appleAppId }) {
  const appIds = appleAppId ? [appleAppId] : [];
  return {
    webcredentials: { apps: appIds },
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/join/*' }] }] },
  };
}

function describeAndroidApp({ androidFingerprints }) {
  if (androidFingerprints.length === 0) return [];
  const relation = [
    'delegate_permission/common.get_login_creds',
    'delegate_permission/common.handle_all_urls',
  ];
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_PACKAGE_NAME,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return [{ relation, target }];
}

/**
 * The files from which iOS and Android learn that this domain's passkeys and links are the app's.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {express.Router}
 */
export function createWellKnownRouter({ config }) {
  return express
    .Router()
    .get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json(describeAppleApp(config)),
    )
    .get('/.well-known/assetlinks.json', (_request, response) =>
      response.json(describeAndroidApp(config)),
    );
}
