import { openTrainerProtocol } from './trainerProtocols.js';

/** @import { Connection, ControlStatus, TrainerTarget } from './types.js' */

const MIN_SEND_INTERVAL_MS = 1000;
const MAX_ATTEMPT_COUNT = 3;

/**
 * @typedef {object} TrainerControl
 * @property {() => ControlStatus} getStatus
 * @property {(target: TrainerTarget) => void} setTarget Replaces a target that is still waiting.
 * @property {() => void} retakeControl After `lost` or `refused`.
 * @property {() => void} close
 */

const isSameTarget = (left, right) =>
  left.mode === right?.mode && left.powerW === right.powerW && left.gradePct === right.gradePct;

/**
 * Keeps a trainer at the newest target for the life of one connection.
 *
 * @param {object} options
 * @param {Connection} options.connection
 * @param {import('./commandQueue.js').CommandQueue} options.queue
 * @param {import('./scheduler.js').Scheduler} options.scheduler
 * @param {() => void} options.onStatusChange
 * @returns {Promise<TrainerControl>}
 */
export async function openTrainerControl({ connection, queue, scheduler, onStatusChange }) {
  let status = 'idle';
  let target = null;
  let acceptedTarget = null;
  let failureCount = 0;
  let isSending = false;
  let isClosed = false;

  // Lost control is not requested again unasked, because two apps would fight over the trainer.
  const handleControlLost = () => setStatus('lost');
  const protocol = await openTrainerProtocol({
    connection,
    queue,
    onControlLost: handleControlLost,
  });
  if (!protocol) status = 'unsupported';

  function setStatus(nextStatus) {
    status = nextStatus;
    onStatusChange();
  }

  const canSend = () => !isClosed && (status === 'idle' || status === 'active');

  async function sendTarget(sentTarget) {
    try {
      if (sentTarget.mode !== acceptedTarget?.mode) await protocol.takeControl(sentTarget);
      if (sentTarget.mode === 'erg') await protocol.sendPower(sentTarget.powerW);
      else await protocol.sendGrade(sentTarget.gradePct);
      acceptedTarget = sentTarget;
      failureCount = 0;
      if (canSend()) setStatus('active');
    } catch {
      acceptedTarget = null;
      failureCount += 1;
      if (canSend() && failureCount >= MAX_ATTEMPT_COUNT) setStatus('refused');
    }
  }

  async function sendNewestTarget() {
    if (isSending || !canSend() || !target || isSameTarget(target, acceptedTarget)) return;
    isSending = true;
    const nextSendMs = scheduler.now() + MIN_SEND_INTERVAL_MS;
    await sendTarget(target);
    scheduler.scheduleAt(nextSendMs, () => {
      isSending = false;
      sendNewestTarget();
    });
  }

  function retakeControl() {
    if (!protocol) return;
    acceptedTarget = null;
    failureCount = 0;
    setStatus('idle');
    sendNewestTarget();
  }

  return {
    getStatus: () => status,
    setTarget(nextTarget) {
      // A trainer that refuses one mode may accept the other.
      const shouldRetry = status === 'refused' && nextTarget.mode !== target.mode;
      target = nextTarget;
      if (shouldRetry) retakeControl();
      else sendNewestTarget();
    },
    retakeControl,
    close() {
      isClosed = true;
    },
  };
}
