import DataLoader from 'dataloader';
import { applyTicks } from '../services/groupRideTicks.js';

/** The ticks of this long share one read, one write and one NOTIFY, whatever their rides. */
const BATCH_WINDOW_MS = 40;

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @param {import('socket.io').Server} io
 * @returns {(request: import('../services/groupRideTicks.js').TickRequest) => Promise<unknown>}
 *   Applies a tick, and sends the result to its ride's riders on every process.
 */
export function createTickRelay(dependencies, io) {
  function emitLocally(ticks) {
    for (const { rideId, ...tick } of ticks) io.local.to(rideId).emit('tick', tick);
  }
  io.on('ticks', emitLocally);

  async function relayBatch(requests) {
    const results = await applyTicks(dependencies, requests);
    const ticks = results.filter((result) => !(result instanceof Error));
    io.serverSideEmit('ticks', ticks);
    emitLocally(ticks);
    return results;
  }

  const loader = new DataLoader(relayBatch, {
    cache: false,
    batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
  });
  return (request) => loader.load(request);
}
