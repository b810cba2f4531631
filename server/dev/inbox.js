import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = /\b\d{6}\b/;

/**
 * @typedef {object} InboxMessage
 * @property {string} to
 * @property {string} subject
 * @property {string | null} code
 * @property {string} receivedAt
 * @property {string} text
 * @property {string} html
 */

/**
 * Starts an SMTP server on a free loopback port. It keeps what it receives, newest first.
 *
 * @param {import('../src/types.js').Clock} clock
 * @returns {Promise<{ smtpUrl: string, messages: InboxMessage[], close: () => Promise<void> }>}
 */
export async function startInbox(clock) {
  const messages = [];

  async function receiveMessage(stream) {
    const { to, subject, text, html } = await simpleParser(stream);
    const code = text.match(CODE_PATTERN)?.[0] ?? null;
    const receivedAt = clock.now().toISOString();
    messages.unshift({ to: to.text, subject, code, receivedAt, text, html });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => receiveMessage(stream).then(() => callback(), callback),
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${server.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
