import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderA, GOAL_DATE, START_DATE } from '../../testing/riders.js';
import { buildPlannedRide, missUntil, startSeason, startSeasonAt } from '../../testing/season.js';
import { findSessionOn, findWarning } from '../../testing/sessions.js';
import { EXPLANATION_CODES } from '../codes.js';
import { explainSession } from './explainSession.js';
import { projectFitness } from './projectFitness.js';
import { summarizeOutlook } from './summarizeOutlook.js';
import { summarizeTaper } from './summarizeTaper.js';
import { summarizeWeeks } from './summarizeWeeks.js';

const { plan, context } = startSeason(buildRiderA());

describe('projectFitness', () => {
  it('runs from the start of the plan to the goal', () => {
    const days = projectFitness(plan, context);

    assert.deepEqual([days[0].date, days.at(-1).date], [START_DATE, GOAL_DATE]);
  });

  it('counts a ride that the plan has not seen yet once', () => {
    const session = findSessionOn(plan, '2027-03-02');

    const days = projectFitness(plan, {
      today: session.date,
      activities: [buildPlannedRide(session)],
    });

    assert.equal(days[1].tss, session.plannedTss);
  });
});

describe('summarizeWeeks', () => {
  it("leaves the goal event out of its week's hours", () => {
    const { plannedDurationS } = summarizeWeeks(plan, context)[plan.weeks.length - 1];

    assert.equal(plannedDurationS, summarizeTaper(plan, context).raceWeekDurationS);
  });

  it("labels the weeks after the goal's as maintenance", () => {
    const phases = summarizeWeeks(plan, context)
      .slice(plan.weeks.length)
      .map(({ phase }) => phase);

    assert.deepEqual(phases, new Array(4).fill('maintenance'));
  });
});

describe('summarizeOutlook', () => {
  it("keeps the week's time while the week is ridden as written", () => {
    const friday = startSeasonAt(buildRiderA(), '2027-03-05');

    assert.equal(
      summarizeOutlook(friday.plan, friday.context).weekDurationS,
      summarizeWeeks(plan, context)[0].plannedDurationS,
    );
  });

  it('allows for the solve that still lies ahead after a missed week', () => {
    const step = missUntil(startSeasonAt(buildRiderA(), '2027-03-29'), '2027-04-05');

    assert.ok(projectFitness(step.plan, step.context).at(-1).form < 5);
    assert.equal(summarizeOutlook(step.plan, step.context).raceDayForm, 5);
    assert.equal(findWarning(step.plan, 'formOutOfBand'), undefined);
  });
});

describe('summarizeTaper', () => {
  it('lists the days from the final long ride to the goal', () => {
    const { days } = summarizeTaper(plan, context);

    assert.deepEqual([days[0].date, days.at(-1).date], ['2027-05-15', GOAL_DATE]);
  });

  it('quotes the same form as the warning', () => {
    const step = startSeason(buildRiderA({ hoursPerWeek: 2, startFitness: 10 }));

    assert.equal(
      summarizeTaper(step.plan, step.context).raceDayForm,
      findWarning(step.plan, 'formOutOfBand').facts.form,
    );
  });
});

describe('explainSession', () => {
  it('has a listed code for every session', () => {
    for (const { id } of plan.sessions) {
      assert.ok(EXPLANATION_CODES.includes(explainSession(plan, id).code), id);
    }
  });

  it("compares a hard session's work with the previous step", () => {
    const { facts } = explainSession(plan, findSessionOn(plan, '2027-03-09').id);

    assert.deepEqual([facts.previousWorkS, facts.workS], [3 * 600, 3 * 720]);
  });

  it('reports an unknown id', () =>
    assert.equal(explainSession(plan, 'none').code, 'unknownSession'));
});
