import express from 'express';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { createClientRateLimit } from '../middleware/clientRateLimit.js';
import { emailCodeSchema, emailSchema } from '../schemas/auth.js';
import { deleteAccountWithCode } from '../services/accountDeletion.js';
import { sendCode } from '../services/emailCodes.js';
import { html, renderPage } from './layout.js';

const PATH = '/delete-account';
const RATE_LIMIT = { operationId: 'deletionPage', hourlyLimitPerClient: 60 };

const MESSAGE_BY_ERROR_CODE = {
  invalidRequest: 'Enter an address like you@example.com.',
  invalidCode: 'That code is wrong or has expired. Check the latest e-mail, or start again.',
  resendTooSoon: 'We’ve just sent a code to that address. Wait half a minute, then try again.',
  rateLimited: 'Too many tries. Wait an hour, then try again.',
  mailUnavailable: 'We couldn’t send the e-mail. Try again in a minute.',
};

const formSchema = z.object({ email: z.string().catch(''), code: z.string().optional().catch('') });

const renderError = (message) => message && html`<p class="error" role="alert">${message}</p>`;

function renderAddressForm({ email, message }) {
  return renderPage({
    title: 'Delete your account',
    body: html`<p>
        This erases your plan, activities, courses, recovery data and platform links for good. To
        keep a copy, first use “Export all my data” in the app’s settings.
      </p>
      <p>It doesn’t cancel a subscription. Cancel that in the App Store or on Google Play.</p>
      <form method="post">
        <label for="email">E-mail address</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          required
          value="${email}"
        />
        ${renderError(message)}
        <button>Send me a code</button>
      </form>`,
  });
}

function renderCodeForm({ email, message }) {
  return renderPage({
    title: 'Check your inbox',
    body: html`<p>We sent a 6-digit code to ${email}. Entering it deletes the account at once.</p>
      <form method="post">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">Code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        ${renderError(message)}
        <button>Delete my account for good</button>
      </form>
      <a href="${PATH}">Start again</a>`,
  });
}

function renderResult(email, wasDeleted) {
  return wasDeleted
    ? renderPage({
        title: 'Your account is deleted',
        body: html`<p>Everything that Peakward held for ${email} has been erased.</p>`,
      })
    : renderPage({
        title: 'No account to delete',
        body: html`<p>Peakward has no account for ${email}.</p>
          <a href="${PATH}">Try another address</a>`,
      });
}

async function submitForm(dependencies, form) {
  const email = emailSchema.safeParse(form.email).data;
  if (!email) throw new ApiError('invalidRequest');
  if (form.code === undefined) {
    await sendCode(dependencies, { email, purpose: 'deleteAccount' });
    return renderCodeForm({ email });
  }
  const code = emailCodeSchema.safeParse(form.code.trim()).data;
  if (!code) throw new ApiError('invalidCode');
  return renderResult(email, await deleteAccountWithCode(dependencies, { email, code }));
}

const readForm = (request) => formSchema.parse(request.body ?? {});

function showRefusal(error, request, response, next) {
  const message = error instanceof ApiError && MESSAGE_BY_ERROR_CODE[error.code];
  if (!message) return next(error);
  const { email, code } = readForm(request);
  const renderForm = code === undefined ? renderAddressForm : renderCodeForm;
  response.status(error.status).send(renderForm({ email, message }));
}

/**
 * Lets a rider without the app delete the account, with a code sent to its address.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {express.Router}
 */
export function createDeletionRouter(dependencies) {
  return express
    .Router()
    .get(PATH, (_request, response) => response.send(renderAddressForm({})))
    .post(
      PATH,
      express.urlencoded({ limit: '4kb' }),
      createClientRateLimit(dependencies, RATE_LIMIT),
      async (request, response) => response.send(await submitForm(dependencies, readForm(request))),
      showRefusal,
    );
}
