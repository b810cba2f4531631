import express from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/middleware/parseInput.js';
import { providerIdSchema } from '../../src/schemas/connection.js';

export const RETURN_PATH = '/authorization-return';

const CONSENT_SCHEMAS = {
  params: z.object({ provider: providerIdSchema }),
  query: z.object({ state: z.string(), returnUrl: z.url() }),
};

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: Canvas; }
  main { max-width: 20rem; padding: 1.5rem; }
  h1 { font-size: 1.5rem; line-height: 1.25; margin: 0.25rem 0 1rem; }
  header { font-weight: 700; color: light-dark(#1d4ed8, #93b4ff); }
  ul { padding-left: 1.25rem; margin: 0 0 1.5rem; }
  button { width: 100%; min-height: 3rem; margin-bottom: 0.75rem; border: 1px solid GrayText;
    border-radius: 0.5rem; background: none; font: inherit; font-weight: 600; cursor: pointer; }
  button[value='allow'] { border: 0; background: #1d4ed8; color: #fff; }`;

// The preview shows the consent page in a frame, and reads the outcome from this message.
const RETURN_PAGE = `<!doctype html>
<title>Back to Peakward</title>
<script>parent.postMessage(location.href, '*');</script>`;

function renderConsentPage({ name, canSendSessions }) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title>
<style>${STYLE}</style>
<main>
  <header>${name}</header>
  <h1>Connect Peakward to your account?</h1>
  <p>Peakward will be able to:</p>
  <ul>
    <li>Read your activities</li>
    ${canSendSessions ? '<li>Send workouts to your devices</li>' : ''}
  </ul>
  <form method="post">
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
  <small>${name} is a stand-in for development.</small>
</main>`;
}

/**
 * @param {Record<string, import('./fakeProvider.js').FakeProvider>} providers
 * @returns {express.Router} The pages that a browser passes through to authorize a fake provider.
 */
export function createConsentRouter(providers) {
  const router = express.Router();
  router.get(RETURN_PATH, (_request, response) => response.send(RETURN_PAGE));
  router
    .route('/providers/:provider/consent')
    .get((request, response) => {
      const { params } = parseInput(CONSENT_SCHEMAS, request);
      response.send(renderConsentPage(providers[params.provider]));
    })
    .post(express.urlencoded(), (request, response) => {
      const { params, query } = parseInput(CONSENT_SCHEMAS, request);
      const outcome =
        request.body?.decision === 'allow'
          ? { code: providers[params.provider].issueCode() }
          : { error: 'access_denied' };
      const search = new URLSearchParams({ ...outcome, state: query.state });
      response.redirect(303, `${query.returnUrl}?${search}`);
    });
  return router;
}
