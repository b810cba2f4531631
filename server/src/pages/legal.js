import { TRIAL_DAY_COUNT } from '@peakward/training';
import express from 'express';
import { html, renderPage } from './layout.js';

function renderContact(address) {
  return html`<h2>Contact</h2>
    <p><a href="mailto:${address}">${address}</a></p>`;
}

function renderPrivacyPolicy({ contactEmail }) {
  return renderPage({
    title: 'Privacy',
    body: html`<p>
        Peakward uses your data to plan and explain your training, and for nothing else. It shows no
        advertising, has no tracking or analytics, and sells nothing about you.
      </p>
      <h2>What your account holds</h2>
      <ul>
        <li>Your e-mail address, time zone, weight, FTP, pace and heart-rate values.</li>
        <li>Whether you compare your strengths with men or women, if you choose.</li>
        <li>
          Your plans, with each change and its reason, the days that you mark as ill, how hard
          sessions felt, and your coach’s messages.
        </li>
        <li>
          Your rides and runs, with their power, heart rate and route. An uploaded file is erased
          once it has been read.
        </li>
        <li>Your races, courses, game scores and the name that you use in group rides.</li>
        <li>Access keys for the platforms that you link, stored encrypted.</li>
        <li>The public half of each passkey, and your store receipt. Never a card number.</li>
        <li>Your phone’s notification address, if you switch on “Plan changes”.</li>
      </ul>
      <p>To limit abuse, the server counts requests by IP address, and erases old counts.</p>
      <h2>Recovery data</h2>
      <p>
        Heart-rate variability, resting heart rate, sleep and breathing rate are read only after you
        switch Recovery on. They are shown only to you, stored only in the EU, and erased after 180
        days, or at once when you switch it off.
      </p>
      <h2>Apple Health and Health Connect</h2>
      <p>
        Besides recovery data, Peakward can import the time, distance and average heart rate of your
        runs and rides. That has its own switch, and they are kept like any other activity. Peakward
        never writes to your phone’s health store.
      </p>
      <h2>Apple Health and Health Connect</h2>
      <p>
        If you connect one of them, Peakward also imports the time, distance and average heart rate
        of your runs and rides, and keeps them with your other training until you delete them.
      </p>
      <h2>Location</h2>
      <p>
        The app uses your location only while you get ready for an outdoor recording, and during it,
        also with the screen locked. Maps are drawn by Apple or Google, whose own terms apply.
      </p>
      <h2>Who else sees it</h2>
      <p>
        A platform that you link receives the sessions that you send to it. Our e-mail service
        receives your address to deliver your codes.
      </p>
      <p>
        In a group ride, the others see the name that you chose, your place on the virtual road, and
        your power in watts and as a share of your FTP, from which they can work out your FTP. If
        you host, they also see the session that you chose.
      </p>
      <h2>Your choices</h2>
      <p>
        In the app’s settings you can export everything, or delete your account. You can also
        <a href="/delete-account">delete it here</a>. Deletion is immediate, and backups of the
        database lose your data as they expire.
      </p>
      <p>
        A phone keeps a copy of your plan and activities for use offline. Deleting your account
        erases it from each signed-in phone when the app next connects. On a phone that you have not
        used for six months, remove the app.
      </p>
      ${renderContact(contactEmail)}`,
  });
}

function renderTerms({ contactEmail }) {
  return renderPage({
    title: 'Terms of use',
    body: html`<h2>Training is your decision</h2>
      <p>
        Peakward computes its plans and advice from the numbers that it has. It is not medical
        advice. Stop when you feel unwell, and see a doctor if you are unsure whether to train.
        Outdoors, the road comes before the screen.
      </p>
      <h2>Free trial</h2>
      <p>
        Each account gets one trial of ${TRIAL_DAY_COUNT} days. It needs no payment details and ends
        by itself.
      </p>
      <h2>Subscription</h2>
      <p>
        A subscription is billed by the App Store or Google Play at the price shown before you buy,
        and renews until you cancel it there, at least 24 hours before it renews. Refunds follow
        that store’s rules. Deleting your account does not cancel it.
      </p>
      <h2>When it ends</h2>
      <p>
        Your plan and activities stay, and you can still export them. The plan stops adapting until
        you subscribe again.
      </p>
      <h2>Your data</h2>
      <p>It stays yours. The <a href="/privacy">privacy page</a> says how it is used.</p>
      ${renderContact(contactEmail)}`,
  });
}

/**
 * The pages that the app and the store listings link to.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @returns {express.Router}
 */
export function createLegalRouter({ config }) {
  return express
    .Router()
    .get('/privacy', (_request, response) => response.send(renderPrivacyPolicy(config)))
    .get('/terms', (_request, response) => response.send(renderTerms(config)));
}
