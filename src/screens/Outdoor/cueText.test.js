import { NOISE_BY_RECEPTION } from '../../../dev/fakes/gps/receiver';
import { startOutdoors } from '../../../test/app/outdoorSimulation';
import { createCueDetector } from '../../recording/outdoor/cueDetector';
import { describeCue } from './cueText';

async function startListening(options) {
  const simulation = await startOutdoors(options);
  const { ride } = simulation;
  const detectCues = createCueDetector(ride.setup);
  const texts = [];
  function collectTexts() {
    const snapshot = ride.getSnapshot();
    texts.push(...detectCues(snapshot).map((cue) => describeCue(cue, ride.setup, snapshot)));
  }
  collectTexts();
  ride.subscribe(collectTexts);
  return { ...simulation, texts };
}

test('a session is called out from its start to its end, with timers suspended', async () => {
  const { texts, advanceSeconds } = await startListening({
    steps: [
      [90, 90],
      [60, 50, 'rest'],
    ],
  });
  await advanceSeconds(155, { areTimersSuspended: true });
  expect(texts).toEqual([
    'Run started.',
    'Run 1 minute 30 seconds briskly. Aim for 5 minutes 33 seconds per kilometre.',
    'Walk 1 minute.',
    'Workout complete. Well done.',
  ]);
});

test.each([
  [{ targetMetric: null, steps: [[300, 75]] }, 'Run 5 minutes easy.'],
  [{ units: 'imperial' }, 'Run 5 minutes at threshold. Aim for 8 minutes 3 seconds per mile.'],
  [{ workoutId: 'paceTest' }, 'Run 5 minutes as hard as you can hold.'],
  [{ sport: 'cycle', targetMetric: 'power' }, 'Ride 5 minutes at threshold. Aim for 250 watts.'],
  [
    { sport: 'cycle', targetMetric: 'heartRate' },
    'Ride 5 minutes at threshold. Aim for a heart rate of 157 to 173.',
  ],
])('a step with %j is called out as "%s"', async (options, expectedText) => {
  const { texts } = await startListening({ steps: [[300, 100]], ...options });
  expect(texts.at(-1)).toBe(expectedText);
});

test('a pace that is too slow is corrected at intervals that double', async () => {
  const { texts, advanceSeconds } = await startListening({ steps: [[600, 105]] });
  await advanceSeconds(290);
  expect(texts.slice(2)).toEqual(['Speed up a little.', 'Speed up a little.']);
});

test('a slow recovery is not corrected', async () => {
  const { texts, gps, advanceSeconds } = await startListening({ steps: [[300, 75, 'rest']] });
  gps.setConditions({ speedMps: 1.5 });
  await advanceSeconds(120);
  expect(texts).toHaveLength(2);
});

test('a fast recovery is corrected', async () => {
  const { texts, advanceSeconds } = await startListening({ steps: [[300, 75, 'rest']] });
  await advanceSeconds(40);
  expect(texts.at(-1)).toBe('Slow down a little.');
});

test('each kilometre is called out with its time', async () => {
  const { texts, advanceSeconds } = await startListening();
  await advanceSeconds(345);
  expect(texts.at(-1)).toMatch(/^Kilometre 1: 5 minutes 3\d seconds\.$/);
});

test('a stop and the restart are called out', async () => {
  const { texts, gps, advanceSeconds } = await startListening();
  for (const speedMps of [3, 0, 3]) {
    gps.setConditions({ speedMps });
    await advanceSeconds(20);
  }
  expect(texts).toEqual(['Run started.', 'Auto-paused.', 'Resumed.']);
});

test.each([
  [10, []],
  [60, ['GPS signal lost. Still recording.', 'GPS signal is back.']],
])('a gap of %i s in the signal gives %j', async (gapS, expectedTexts) => {
  const { texts, gps, advanceSeconds } = await startListening();
  await advanceSeconds(20);
  gps.setConditions({ noise: NOISE_BY_RECEPTION.none });
  await advanceSeconds(gapS);
  gps.setConditions({ noise: NOISE_BY_RECEPTION.good });
  await advanceSeconds(10);
  expect(texts.slice(1)).toEqual(expectedTexts);
});
