import { listWeekReviews } from '@peakward/training';
import { buildCoachInput } from '../../packages/training/testing/coach';
import { buildRiderA, START_DATE } from '../../packages/training/testing/riders';
import { missUntil, rideUntil, startSeason } from '../../packages/training/testing/season';
import { addRace, skipSession } from '../../packages/training/testing/triggers';
import { selectWeeks } from '../store';
import { selectWeekTotals } from './selectWeekTotals';

const firstStep = startSeason(buildRiderA());

function listWeekTotals({ plan, context }) {
  return selectWeekTotals.resultFunc(selectWeeks.resultFunc(plan, context), plan);
}

test.each([
  ['missed sessions', missUntil(firstStep, '2027-03-08')],
  ['a moved long ride', rideUntil(skipSession(firstStep, '2027-03-06'), '2027-03-08')],
  ['a race and its warm-up', rideUntil(addRace(firstStep, '2027-03-02'), '2027-03-08')],
  ['the goal event', rideUntil(firstStep, '2027-05-24')],
])('a week with %s has the planned totals of its review', (_description, step) => {
  const { facts } = listWeekReviews(buildCoachInput(step), START_DATE).at(-1);

  const week = listWeekTotals(step).find(({ startDate }) => startDate === facts.weekStartDate);

  expect(week).toMatchObject({
    plannedDurationS: facts.plannedDurationS,
    plannedTss: facts.plannedTss,
  });
});

test('a plan with no session due has the totals of selectWeeks', () => {
  expect(listWeekTotals(firstStep)).toEqual(
    selectWeeks.resultFunc(firstStep.plan, firstStep.context),
  );
});
