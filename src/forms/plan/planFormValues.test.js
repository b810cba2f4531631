import { SETTINGS } from '../../../test/app/builders';
import { buildNewPlanValues, toFormValues, toProfile, toSettings } from './planFormValues';

const USER = { ftpW: 250, weightKg: 75 };

const buildValues = (overrides) => ({ ...toFormValues(SETTINGS, USER), ...overrides });

test('settings survive a pass through the form unchanged', () => {
  expect(toSettings(buildValues())).toEqual(SETTINGS);
});

test('the default goal ends the twelfth week', () => {
  expect(buildNewPlanValues(USER, '2027-03-03').goalEvent.date).toBe('2027-05-23');
});

test('"estimate later" discards a typed FTP', () => {
  expect(toSettings(buildValues({ isFtpKnown: false })).ftpW).toBeNull();
});

test('a limit on an unavailable day is dropped', () => {
  const values = buildValues({ maxDurationSByWeekday: { 1: 3600, 2: 5400 } });
  expect(toSettings(values).maxDurationSByWeekday).toEqual({ 2: 5400 });
});

test('a timed challenge has a duration and no distance', () => {
  const goalEvent = {
    ...SETTINGS.goalEvent,
    type: 'custom',
    focus: 'climbing',
    estFinishS: 18_000,
  };
  expect(toSettings(buildValues({ goalEvent, goalMeasure: 'duration' })).goalEvent).toMatchObject({
    distanceM: null,
    estFinishS: 18_000,
  });
});

test('recent hours set the starting fitness of a first plan', () => {
  expect(
    toSettings(buildValues({ startFitness: undefined, recentHours: 7 })).startFitness,
  ).toBeCloseTo(50);
});

describe("a runner's form", () => {
  const values = buildNewPlanValues({ ...USER, thresholdPaceSPerKm: 290 }, '2027-03-03', {
    sport: 'run',
  });

  test('makes running settings', () => {
    expect(toSettings(values)).toMatchObject({
      sport: 'run',
      thresholdPaceSPerKm: 290,
      goalEvent: { type: 'run', distanceM: 10_000 },
    });
  });

  test('leaves the FTP and the weight of the profile alone', () => {
    expect(toProfile(values)).toEqual({ thresholdPaceSPerKm: 290 });
  });
});
