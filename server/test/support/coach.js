import { randomUUID } from 'node:crypto';
import { getLocalDate } from '../../src/time.js';

export const FEED_PATH = '/v1/coach/messages';

/**
 * @param {object} server From `setUpTestServer`. The command is raised on the date of its clock.
 * @param {object} phone
 * @param {string} path
 * @param {object} fields
 * @returns {import('supertest').Test}
 */
export function sendCommand(server, phone, path, fields) {
  const raisedOn = getLocalDate(server.clock.now(), 'UTC');
  return phone.request('post', path).send({ commandId: randomUUID(), raisedOn, ...fields });
}

export const askCoach = (server, phone, question) =>
  sendCommand(server, phone, '/v1/coach/questions', { question });

export const listMessages = async (phone) => (await phone.getBody(FEED_PATH)).messages;

export const listTypes = async (phone) => (await listMessages(phone)).map(({ type }) => type);

export const findMessage = async (phone, type) =>
  (await listMessages(phone)).find((message) => message.type === type);
