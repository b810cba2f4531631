import { answerQuestion, buildWeekAhead, listActivityMessages } from '@peakward/training';
import { buildCoachInput } from '../../../packages/training/testing/coach';
import { buildRiderA, buildRunner } from '../../../packages/training/testing/riders';
import {
  applyTrigger,
  buildPlannedRide,
  saveActivity,
  startSeason,
  startSeasonAt,
} from '../../../packages/training/testing/season';
import { isKey } from '../../../packages/training/testing/sessions';
import { getSessionTitle } from '../../coach';
import { setWordingSport } from '../../i18n/sportWording';
import { getMessageRider } from './formatMessageFacts';
import { describeMessage } from './messageText';

function describeBody(message, sport) {
  setWordingSport(sport);
  return describeMessage(message, getMessageRider(message, { units: 'metric', sport })).body;
}

test('the hours of race week are said to include the event', () => {
  const message = buildWeekAhead(buildCoachInput(startSeasonAt(buildRiderA(), '2027-05-17')));

  expect(describeBody(message, 'cycle')).toContain('over 4 days, your event included.');
});

test.each(['cycle', 'run'])('a warning about form in a %s plan gives the form once', (sport) => {
  const message = answerQuestion('onTrack', buildCoachInput(startSeason(buildRiderA())));
  const warning = { code: 'formOutOfBand', facts: { form: 3, min: 5, max: 25, direction: 'low' } };

  const body = describeBody(
    { ...message, facts: { ...message.facts, raceDayForm: 3, warning } },
    sport,
  );

  expect(body).toContain('Your form on race day is heading for +3');
  expect(body.match(/\+3/g)).toHaveLength(1);
});

// The share is of the load at the planned mean pace, and the bars beside it show `plannedTss`.
test("a run's verdict gives no share of the planned load", () => {
  const step = startSeason(buildRunner());
  const activity = buildPlannedRide(step.plan.sessions.find(isKey), { loadMethod: 'pace' });
  const { plan } = saveActivity(
    { ...step, context: { today: activity.date, activities: [] } },
    activity,
  );
  const bests = { activityCount: 0, longestS: 0, powersW: [] };

  const [message] = listActivityMessages(plan, [{ activity, powersW: [] }], bests);

  expect(describeBody(message, 'run')).toMatch(
    /^You averaged \d+% of the planned intensity\. The session did its job\.$/,
  );
});

test('a message names a virtual race as the plan does', () => {
  const entry = { name: 'Club Crit', start: '2027-03-02T19:00:00Z' };
  const race = { id: 'race-1', date: '2027-03-02', durationS: 2700, entry };
  const step = applyTrigger(startSeason(buildRiderA()), { type: 'addRace', race });

  const { facts } = buildWeekAhead(buildCoachInput(step));

  expect(facts.keySessions.map(getSessionTitle)).toContain('Club Crit');
});
