import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildActivity, listActivityMessages } from '../src/index.js';
import { calculateRunDistanceM } from '../src/load/runningPace.js';
import { buildRunner } from '../testing/riders.js';
import { buildChannel, buildSamples } from '../testing/samples.js';
import { saveActivity, startSeason, startSeasonAt } from '../testing/season.js';
import { findSessionOn } from '../testing/sessions.js';

describe('an imported run on the day of a threshold session', () => {
  const date = '2027-03-30';
  const step = startSeasonAt(buildRunner(), date);
  const session = findSessionOn(step.plan, date);

  function getStatusAfterRun(distanceM) {
    const { durationS } = session;
    const run = buildActivity(
      { id: 'run', source: 'file', sport: 'run', start: `${date}T07:00:00Z`, durationS, distanceM },
      { date, session, athlete: { thresholdPaceSPerKm: 300 } },
    );
    return findSessionOn(saveActivity(step, run).plan, date).status;
  }

  it('completes it at the pace of its steps', () => {
    assert.equal(getStatusAfterRun(calculateRunDistanceM(session.intervals, 300)), 'done');
  });

  it('leaves it open at an easy pace', () => {
    const easySteps = [{ durationS: session.durationS, targetPctFtp: 80 }];

    assert.equal(getStatusAfterRun(calculateRunDistanceM(easySteps, 300)), 'planned');
  });
});

describe('an imported run on the day of a fartlek', () => {
  const { plan } = startSeason(buildRunner());
  const { date } = plan.sessions.find(({ workout }) => workout.id === 'fartlek');
  const step = startSeasonAt(buildRunner(), date);
  const session = findSessionOn(step.plan, date);
  const easySteps = [{ durationS: session.durationS, targetPctFtp: 80 }];

  function buildDistanceSamples(steps) {
    const speedsMps = buildChannel(
      ...steps.map(({ durationS, targetPctFtp }) => [durationS, (targetPctFtp * 10) / 300]),
    );
    let totalM = 0;
    return buildSamples({ distanceM: speedsMps.map((speedMps) => (totalM += speedMps)) });
  }

  function saveRun(steps, { perceivedEffort, ...options }) {
    const input = {
      id: 'run',
      source: 'file',
      sport: 'run',
      start: `${date}T07:00:00Z`,
      durationS: session.durationS,
      distanceM: calculateRunDistanceM(steps, 300),
      perceivedEffort,
    };
    const athlete = { thresholdPaceSPerKm: 300 };
    return saveActivity(step, buildActivity(input, { date, session, athlete, ...options }));
  }

  const getStatus = (savedStep) => findSessionOn(savedStep.plan, date).status;

  it('completes it when its samples show the efforts', () => {
    const samples = buildDistanceSamples(session.intervals);

    assert.equal(getStatus(saveRun(session.intervals, { samples })), 'done');
  });

  it('leaves it open when its samples show a steady easy pace', () => {
    const samples = buildDistanceSamples(easySteps);

    assert.equal(getStatus(saveRun(easySteps, { samples })), 'planned');
  });

  it('leaves it open when the runner logs it as an extra easy run', () => {
    assert.equal(
      getStatus(saveRun(easySteps, { perceivedEffort: 'easy', session: null })),
      'planned',
    );
  });

  it('has 100% of the planned load and intensity when it is run as written', () => {
    const { plan: savedPlan, context } = saveRun(session.intervals, {});
    const entry = { activity: context.activities.at(-1), powersW: [] };
    const bests = { activityCount: 0, longestS: 0, powersW: [] };

    const { comparison } = listActivityMessages(savedPlan, [entry], bests)[0].facts;

    assert.deepEqual([comparison.loadPct, comparison.intensityPct], [100, 100]);
  });

  it('completes it by the mean pace when it has no samples', () => {
    assert.equal(getStatus(saveRun(session.intervals, {})), 'done');
  });
});
