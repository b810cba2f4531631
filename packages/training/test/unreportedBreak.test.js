import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertValidSeason } from '../testing/assertions.js';
import { buildRiderA } from '../testing/riders.js';
import {
  applyTrigger,
  listFutureRides,
  missUntil,
  RECONCILE,
  rideUntil,
  startSeasonAt,
} from '../testing/season.js';
import { isHard, listRides, listWeekRides, sumField } from '../testing/sessions.js';

describe('an unreported break', () => {
  const FIRST_DATE = '2027-03-15';
  const RETURN_DATE = '2027-04-05';
  const missSessionsUntil = (date) => missUntil(startSeasonAt(buildRiderA(), FIRST_DATE), date);
  const isRebuilt = ({ changes }) =>
    changes.some(({ reason }) => reason.code === 'rebuiltAfterBreak');

  it('rebuilds from the lower fitness after more than 10 days', () => {
    const step = missSessionsUntil(RETURN_DATE);
    const getWeekTss = ({ plan }) => sumField(listWeekRides(plan, RETURN_DATE), 'plannedTss');

    assert.equal(isRebuilt(step), true);
    assert.ok(getWeekTss(step) < getWeekTss(step.previous));
    assertValidSeason(step);
  });

  it('sets the progression back', () => {
    const step = missSessionsUntil(RETURN_DATE);
    const isThreshold = ({ kind }) => kind === 'threshold';
    const lastRidden = listRides(step.plan)
      .filter((ride) => isThreshold(ride) && ride.status === 'done')
      .pop();

    assert.ok(listFutureRides(step).find(isThreshold).workout.step < lastRidden.workout.step);
  });

  it('replaces a recovery week that follows it', () => {
    const { plan } = missSessionsUntil('2027-04-19');

    assert.ok(listWeekRides(plan, '2027-04-19').some(isHard));
  });

  it('gives that recovery week back when the rides are imported late', () => {
    const riddenStep = startSeasonAt(buildRiderA(), '2027-04-12');
    const breakStep = missUntil(startSeasonAt(buildRiderA(), '2027-03-29'), '2027-04-12');

    assert.deepEqual(
      applyTrigger(breakStep, RECONCILE, riddenStep.context).plan.weeks,
      riddenStep.plan.weeks,
    );
  });

  it('does not rebuild after 10 days', () => {
    assert.equal(isRebuilt(missSessionsUntil('2027-03-26')), false);
  });

  it('leaves the rebuilt plan alone once it is ridden as written', () => {
    assert.deepEqual(rideUntil(missSessionsUntil(RETURN_DATE), '2027-04-19').changes, []);
  });

  it('gives the plan back when the rides are imported late', () => {
    const riddenStep = startSeasonAt(buildRiderA(), RETURN_DATE);

    const step = applyTrigger(missSessionsUntil(RETURN_DATE), RECONCILE, riddenStep.context);

    assert.deepEqual(listFutureRides(step), listFutureRides(riddenStep));
  });
});
