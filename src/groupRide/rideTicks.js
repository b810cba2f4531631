import { BIKE_MASS_KG, calculateSpeedKmh, KMH_PER_MPS } from '@peakward/training';
import { getReferenceFtpW, getRiderMassKg } from '../recording/targets';

/** @import { RideSetup, RideSnapshot } from '../recording/types' */

const TICK_INTERVAL_MS = 1000;
/** Below the interval, so that a timer that fires a little early still ticks. */
const MIN_TICK_GAP_MS = 900;
/** For a free ride without a power reading. */
const ASSUMED_EFFORT_PCT_FTP = 60;

// Without a reading, the rider is taken to hold the target.
function estimatePowerW(snapshot, ftpW) {
  if (snapshot.status !== 'riding') return 0;
  const { powerW, targetPowerW, intervals, stepIndex } = snapshot;
  const pctFtp = intervals[stepIndex]?.targetPctFtp ?? ASSUMED_EFFORT_PCT_FTP;
  return powerW ?? targetPowerW ?? (ftpW * pctFtp) / 100;
}

/**
 * @param {RideSetup} setup
 * @param {RideSnapshot} snapshot
 * @returns {{ powerW: number | null, effortPctFtp: number, speedKmh: number }} The speed is that of
 *   the group's flat road, whatever slope the trainer simulates.
 */
export function describeEffort(setup, snapshot) {
  // A manual ride has no assumed FTP of its own, but the road needs watts.
  const ftpW = getReferenceFtpW({ ...setup, isManual: false });
  const powerW = estimatePowerW(snapshot, ftpW);
  const massKg = getRiderMassKg(setup) + BIKE_MASS_KG;
  return {
    powerW: snapshot.status === 'riding' ? snapshot.powerW : 0,
    effortPctFtp: Math.round((100 * powerW) / ftpW),
    speedKmh: powerW > 0 ? calculateSpeedKmh({ powerW, massKg, grade: 0, surface: 'road' }) : 0,
  };
}

/**
 * Reports a ride once a second, also while it is paused. It only reads the ride.
 *
 * @param {import('../recording/ride').Ride} ride
 * @param {(tick: object) => void} sendTick
 * @returns {() => void} Stops it.
 */
export function startTicking(ride, sendTick) {
  let countedS = ride.getSnapshot().durationS;
  let distanceM = 0;
  let sentAtMs = -Infinity;

  function sendDueTick() {
    if (performance.now() - sentAtMs < MIN_TICK_GAP_MS) return;
    sentAtMs = performance.now();
    const snapshot = ride.getSnapshot();
    const effort = describeEffort(ride.setup, snapshot);
    distanceM += (effort.speedKmh / KMH_PER_MPS) * (snapshot.durationS - countedS);
    countedS = snapshot.durationS;
    sendTick({ ...effort, distanceM });
  }

  // The system suspends timers in the background, where only Bluetooth packets advance the ride.
  const unsubscribe = ride.subscribe(sendDueTick);
  const timer = setInterval(sendDueTick, TICK_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
