import { writeFitWorkout } from '../files/writeFitWorkout.js';
import { writeZwoWorkout } from '../files/writeZwoWorkout.js';
import { getUser } from '../repositories/users.js';
import { buildSessionWorkout, getRideableSession } from './sessionWorkouts.js';

const FORMATS = {
  fit: { mimeType: 'application/vnd.ant.fit', write: writeFitWorkout },
  zwo: { mimeType: 'application/xml', write: writeZwoWorkout },
};

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @param {{ userId: string, planId: string, sessionId: string, format: 'fit' | 'zwo' }} request
 * @returns {Promise<{ fileName: string, mimeType: string, base64: string }>}
 */
export async function exportSession({ pool }, { format, ...key }) {
  const user = await getUser(pool, key.userId);
  const { plan, session } = await getRideableSession(pool, key);
  const { mimeType, write } = FORMATS[format];
  const content = write(buildSessionWorkout(user, plan, session));
  return {
    fileName: `peakward-${session.date}-${session.kind}.${format}`,
    mimeType,
    base64: content.toString('base64'),
  };
}
