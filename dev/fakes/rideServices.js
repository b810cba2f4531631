import { setOutdoorConditions } from '../outdoorState';
import {
  getNowMs,
  getRideConditions,
  getSkipS,
  setRideConditions,
  setSkipS,
  subscribeToPreviewState,
} from '../previewState';
import { createSimulatedRadio } from './bluetooth/radio';
import { createOutdoorServices } from './outdoorServices';

const PACKET_INTERVAL_MS = 1000;
const PROMISE_CHAIN_LENGTH = 30;
const SKIP_BATCH_S = 300;
/** Awaiting also lets React render, which costs more than the simulated second. */
const AWAIT_INTERVAL_S = 4;

// Skipped time counts only during a ride. Otherwise the next ride would start in the server's future.
let isRiding = false;
let skippedMs = 0;
let isSkipping = false;

/** @returns {number} The dev server's time, plus what the current ride has skipped. */
export const getRideNowMs = () => getNowMs() + skippedMs;

const radio = createSimulatedRadio({ now: getRideNowMs });

const outdoors = createOutdoorServices({ now: getRideNowMs });

const ignoreCall = async () => {};

function skipSecond() {
  skippedMs += PACKET_INTERVAL_MS;
  outdoors.advanceSecond();
  radio.emitPackets();
}

// Lets the trainer's command and its response complete, without the delay of a timer.
async function flushPromises() {
  for (let count = 0; count < PROMISE_CHAIN_LENGTH; count += 1) await null;
}

// Each skipped second is simulated, so that the ride records it like any other.
async function skipRequestedTime() {
  if (isSkipping) return;
  isSkipping = true;
  while (isRiding && getSkipS() > 0) {
    const batchS = Math.min(getSkipS(), SKIP_BATCH_S);
    for (let second = 0; second < batchS; second += 1) {
      skipSecond();
      if (second % AWAIT_INTERVAL_S === 0) await flushPromises();
    }
    setSkipS(getSkipS() - batchS);
    await new Promise((resolve) => setTimeout(resolve));
  }
  setSkipS(0);
  isSkipping = false;
}

function applyPreviewState() {
  const { isPedalling, cadenceRpm, ...conditions } = getRideConditions();
  radio.setConditions({ ...conditions, cadenceRpm: isPedalling ? cadenceRpm : 0 });
  outdoors.applyConditions();
  skipRequestedTime();
}

applyPreviewState();
subscribeToPreviewState(applyPreviewState);
setInterval(() => {
  outdoors.advanceSecond();
  radio.emitPackets();
  if (isRiding && !isSkipping) setSkipS(getSkipS() + getRideConditions().timeFactor - 1);
  skipRequestedTime();
}, PACKET_INTERVAL_MS);

/** The stand-ins for what a ride or a run needs. The dev panel sets their conditions. */
export const rideServices = {
  bluetooth: radio.transport,
  ...outdoors.services,
  appSettings: {
    async open() {
      setRideConditions({ isPermissionGranted: true });
      setOutdoorConditions({ access: 'granted' });
      applyPreviewState();
    },
  },
  keepAwake: {
    async activate() {
      isRiding = true;
    },
    async deactivate() {
      isRiding = false;
      skippedMs = 0;
    },
  },
  audio: { prepare: ignoreCall, playCue: ignoreCall, release: ignoreCall },
  foregroundService: { start: ignoreCall, stop: ignoreCall },
  orientation: { allowRotation: ignoreCall, lockPortrait: ignoreCall },
};
