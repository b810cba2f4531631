import { LIMITS } from '@peakward/training';
import { addOutdoorResults } from './outdoor/results';
import { applyEvent, createRideState } from './rideState';
import { buildFinishedRide } from './rideViews';

const SETUP = { id: 'ride-1', intervals: [], ftpW: 250, weightKg: 75 };
const START_MS = Date.parse('2027-01-12T18:00:00Z');

const createResumeEvent = (offsetS) => ['resume', START_MS + offsetS * 1000];
const createSampleEvents = (durationS) => new Array(durationS).fill(['sample', 200, 90, null]);

// Replays a journal that begins with one minute of riding.
function replayJournal(laterEvents, setup = SETUP) {
  const state = createRideState(setup);
  const events = [createResumeEvent(0), ...createSampleEvents(60), ...laterEvents];
  events.forEach((event) => applyEvent(state, event));
  return state;
}

const getSamples = (laterEvents) => buildFinishedRide(replayJournal(laterEvents)).samples;

test('each pause keeps its duration', () => {
  const samples = getSamples([
    createResumeEvent(90),
    ...createSampleEvents(10),
    createResumeEvent(107.4),
    ...createSampleEvents(10),
  ]);

  expect(samples).toMatchObject({ resumeIndexes: [60, 70], pauseDurationsS: [30, 7] });
});

test('two pauses with no sample between them are one', () => {
  const samples = getSamples([
    createResumeEvent(90),
    createResumeEvent(100),
    ...createSampleEvents(10),
  ]);

  expect(samples).toMatchObject({ resumeIndexes: [60], pauseDurationsS: [40] });
});

test('a pause after the last sample is left out', () => {
  const samples = getSamples([createResumeEvent(90)]);

  expect(samples).toMatchObject({ resumeIndexes: [], pauseDurationsS: [] });
});

test.each([
  ['a clock that was set back', -3600, 0],
  ['a ride that is resumed a week later', 7 * 86_400, LIMITS.activityDurationS.max],
])('%s gives a pause that the server accepts', (_name, resumeOffsetS, expectedS) => {
  const samples = getSamples([createResumeEvent(resumeOffsetS), ...createSampleEvents(10)]);

  expect(samples.pauseDurationsS).toEqual([expectedS]);
});

test('an outdoor ride keeps the duration of its pause', () => {
  const outdoor = { sport: 'cycle', hasGps: false, targetMetric: null };
  const events = [createResumeEvent(90), ...createSampleEvents(10)];
  const state = replayJournal(events, { ...SETUP, outdoor });

  const { samples } = addOutdoorResults(buildFinishedRide(state), state);

  expect(samples.pauseDurationsS).toEqual([30]);
});
