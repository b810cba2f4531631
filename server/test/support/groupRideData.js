import { renameRider, startRide } from '../../src/services/groupRides.js';
import { applyTicks } from '../../src/services/groupRideTicks.js';
import { createGroupRide, TICK } from './groupRides.js';

/**
 * Gives a rider a row in each table of group rides.
 *
 * @param {object} phone
 * @param {object} _resources
 * @param {import('./testServer.js').TestServer} server
 * @returns {Promise<void>}
 */
export async function addGroupRide(phone, _resources, { dependencies }) {
  const { ride } = (await createGroupRide(phone).expect(200)).body;
  const key = { userId: phone.userId, rideId: ride.id };
  await renameRider(dependencies, key, { displayName: 'Private name' });
  await startRide(dependencies, key);
  await applyTicks(dependencies, [{ ...key, tick: TICK }]);
}
