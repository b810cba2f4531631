import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../time.js';

// Nodemailer waits for minutes by default, and the app abandons a request after 15 seconds.
const TIMEOUT_MS = 10 * SECOND_MS;

/**
 * @param {{ smtpUrl: string, mailFrom: string }} config
 * @returns {import('../types.js').Mailer}
 */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: { name: 'Peakward', address: mailFrom } },
  );
  return { send: (message) => transport.sendMail(message) };
}
