import { formatInviteCode, parseInviteCode } from '@peakward/training';
import express from 'express';
import { html, renderPage } from './layout.js';

function renderInvite(inviteCode) {
  return renderPage({
    title: 'You’re invited to a group ride',
    body: html`<p>
        Ride indoors with your friends, each at your own level. It’s free, and the invite works for
        24 hours.
      </p>
      <a class="button" href="peakward://join/${inviteCode}">Open in Peakward</a>
      <div class="card">
        <strong>New to Peakward?</strong>
        <p>
          Install the app, then open this link again. Or, on Today, tap Group ride and enter this
          code:
        </p>
        <div style="font-size: 34px; font-weight: 800; letter-spacing: 2px; user-select: all">
          ${formatInviteCode(inviteCode)}
        </div>
      </div>`,
  });
}

function renderBrokenLink() {
  return renderPage({
    title: 'This link isn’t complete',
    body: html`<p>Part of it may have been cut off. Ask your friend to share the invite again.</p>`,
  });
}

/**
 * What an invite link shows without the app. It does not look the code up, so it tells nothing to
 * someone who guesses codes.
 *
 * @returns {express.Router}
 */
export function createInvitePageRouter() {
  return express.Router().get('/join/:code', (request, response) => {
    const inviteCode = parseInviteCode(request.params.code);
    response.set('X-Robots-Tag', 'noindex');
    if (inviteCode) response.send(renderInvite(inviteCode));
    else response.status(404).send(renderBrokenLink());
  });
}
