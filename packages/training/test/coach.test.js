import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  analyzeCourse,
  answerQuestion,
  buildWeekAhead,
  createPlan,
  isObsoleteBriefing,
  listActivityMessages,
  listDueEvents,
  listFtpMessages,
  listQuestions,
  listWeekReviews,
  summarizeOutlook,
} from '../src/index.js';
import { HOUR_S } from '../testing/calendar.js';
import { buildCoachInput, COACH_PROFILE, HILLY_COURSE } from '../testing/coach.js';
import { buildRiderA, buildRiderB, buildRunner, GOAL_DATE, START_DATE } from '../testing/riders.js';
import {
  buildPlannedRide,
  buildUnplannedRide,
  missUntil,
  patchSessions,
  rideUntil,
  saveActivity,
  startSeason,
  startSeasonAt,
} from '../testing/season.js';
import { findSessionOn } from '../testing/sessions.js';
import { addRace, skipSession } from '../testing/triggers.js';

const TUESDAY = '2027-03-09';
const tuesdayStep = startSeasonAt(buildRiderA(), TUESDAY);

const askQuestion = (question, step, overrides) =>
  answerQuestion(question, buildCoachInput(step, overrides));
const reviewFirstWeek = (step) => listWeekReviews(buildCoachInput(step), START_DATE)[0];

describe('the week ahead', () => {
  it("totals the week's sessions and lists the key ones", () => {
    const { facts } = buildWeekAhead(buildCoachInput(tuesdayStep));

    assert.equal(
      facts.durationS,
      summarizeOutlook(tuesdayStep.plan, tuesdayStep.context).weekDurationS,
    );
    assert.deepEqual(
      facts.keySessions.map(({ date }) => date),
      [TUESDAY, '2027-03-11', '2027-03-13'],
    );
  });

  it('keeps its key through the week', () => {
    const keys = [tuesdayStep, rideUntil(tuesdayStep, '2027-03-12')].map(
      (step) => buildWeekAhead(buildCoachInput(step)).key,
    );

    assert.equal(keys[0], keys[1]);
  });

  it('has another key for a new plan towards the same goal', () => {
    const plan = createPlan(tuesdayStep.plan.settings, tuesdayStep.context);

    assert.notEqual(
      buildWeekAhead(buildCoachInput({ ...tuesdayStep, plan })).key,
      buildWeekAhead(buildCoachInput(tuesdayStep)).key,
    );
  });
});

describe('the week reviewed', () => {
  it('is dated on the Monday after, and covers only weeks that have ended', () => {
    const reviews = listWeekReviews(buildCoachInput(tuesdayStep), START_DATE);

    assert.deepEqual(
      reviews.map(({ date, facts }) => [date, facts.verdict]),
      [['2027-03-08', 'complete']],
    );
  });

  it('counts missed sessions as planned', () => {
    const { facts } = reviewFirstWeek(missUntil(startSeason(buildRiderA()), '2027-03-08'));

    assert.deepEqual([facts.verdict, facts.doneCount, facts.doneDurationS], ['lost', 0, 0]);
    assert.ok(facts.dueCount >= 3);
  });

  it('counts a session that moved once', () => {
    const skipped = skipSession(startSeason(buildRiderB()), '2027-03-06');
    assert.ok(skipped.plan.sessions.some(({ originalSessionId }) => originalSessionId));

    const { facts } = reviewFirstWeek(rideUntil(skipped, '2027-03-08'));

    assert.equal(facts.keyDoneCount, facts.keyDueCount);
  });
});

describe('an activity', () => {
  const session = findSessionOn(tuesdayStep.plan, TUESDAY);
  const bests = { activityCount: 30, longestS: 4 * HOUR_S, powersW: [900, 450, 320, 260] };

  function listMessages(activity, { powersW = [800, 400, 300, 250], earlierBests = bests } = {}) {
    const { plan } = saveActivity(tuesdayStep, activity);
    return listActivityMessages(plan, [{ activity, powersW }], earlierBests);
  }

  for (const [verdict, loadShare] of Object.entries({
    hit: 1,
    soft: 0.87,
    short: 0.7,
    over: 1.3,
  })) {
    it(`is "${verdict}" with ${loadShare} of a key session's load in its time`, () => {
      const tss = session.plannedTss * loadShare;
      const [{ facts }] = listMessages(buildPlannedRide(session, { tss, loadMethod: 'power' }));

      assert.equal(facts.comparison.verdict, verdict);
    });
  }

  it('is not judged when its load was taken from the plan', () => {
    assert.deepEqual(listMessages(buildPlannedRide(session, { loadMethod: 'plan' })), []);
  });

  it('names only the powers that beat a record', () => {
    const ride = buildUnplannedRide('2027-03-08', HOUR_S, 0.6);

    const [{ facts }] = listMessages(ride, { powersW: [900, 400, 331, null] });

    assert.deepEqual(facts.records, [{ effortS: 300, powerW: 331, previousPowerW: 320 }]);
  });

  it('is the longest when it beats every earlier one', () => {
    const [{ facts }] = listMessages(buildUnplannedRide('2027-03-08', 5 * HOUR_S, 0.6));

    assert.equal(facts.previousLongestS, 4 * HOUR_S);
  });

  it('sets no record against a short history', () => {
    const ride = buildUnplannedRide('2027-03-08', 5 * HOUR_S, 0.6);

    assert.deepEqual(listMessages(ride, { earlierBests: { ...bests, activityCount: 4 } }), []);
  });
});

describe('the FTP', () => {
  it('gets a message for each change, and none for the first or an equal value', () => {
    const entries = [240, 250, 250, 246].map((ftpW, index) => ({
      date: `2027-03-0${index + 1}`,
      ftpW,
    }));

    const changes = listFtpMessages(entries, START_DATE).map(({ facts }) => [
      facts.previousFtpW,
      facts.ftpW,
    ]);

    assert.deepEqual(changes, [
      [240, 250],
      [250, 246],
    ]);
  });
});

describe('an answer', () => {
  it('is on track for a rider who follows the plan', () => {
    assert.equal(askQuestion('onTrack', tuesdayStep).facts.verdict, 'onTrack');
  });

  it('is behind after a missed week', () => {
    assert.equal(
      askQuestion('onTrack', missUntil(tuesdayStep, '2027-03-16')).facts.verdict,
      'behind',
    );
  });

  it('predicts what skipping then does', () => {
    const { facts } = askQuestion('skipSession', tuesdayStep);

    const skipped = skipSession(tuesdayStep, TUESDAY);
    assert.equal(facts.changeCount, skipped.changes.length);
    assert.deepEqual(facts.outlookAfter, summarizeOutlook(skipped.plan, skipped.context));
  });

  it('has the same key on the phone, where the session is marked as sent', () => {
    const phoneStep = patchSessions(tuesdayStep, TUESDAY, { status: 'sent' });

    assert.equal(
      askQuestion('skipSession', phoneStep).key,
      askQuestion('skipSession', tuesdayStep).key,
    );
  });

  it('gets a new key when its facts change', () => {
    const profile = { ...COACH_PROFILE, ftpW: 251 };

    assert.notEqual(
      askQuestion('whySession', tuesdayStep, { profile }).key,
      askQuestion('whySession', tuesdayStep).key,
    );
  });

  it('about virtual races is not offered to a runner', () => {
    assert.equal(askQuestion('raceRoom', startSeason(buildRunner())), null);
  });

  it('about the goal is not offered once the goal has passed', () => {
    const { plan, context } = rideUntil(tuesdayStep, '2027-05-25');

    assert.deepEqual(listQuestions(plan, context.today), ['whySession', 'skipSession', 'raceRoom']);
  });
});

describe('the briefing', () => {
  const listDueDates = ({ plan }, today) => listDueEvents(plan, today).map(({ date }) => date);

  it('of the goal is due from six days before', () => {
    assert.deepEqual(listDueDates(tuesdayStep, '2027-05-16'), []);
    assert.deepEqual(listDueDates(tuesdayStep, '2027-05-17'), [GOAL_DATE]);
  });

  it('of a virtual race is due from the day before', () => {
    const step = addRace(tuesdayStep, '2027-03-11');

    assert.deepEqual(listDueDates(step, TUESDAY), []);
    assert.deepEqual(listDueDates(step, '2027-03-10'), ['2027-03-11']);
  });

  it("of a virtual race has the plan's own warm-up", () => {
    const step = addRace(tuesdayStep, TUESDAY);
    const warmup = step.plan.sessions.find(
      ({ date, kind }) => date === TUESDAY && kind === 'warmup',
    );

    assert.deepEqual(askQuestion('briefing', step).facts.warmup.intervals, warmup.intervals);
  });

  it('of a virtual race keeps a warm-up that a ride has completed', () => {
    const { plan, context } = addRace(tuesdayStep, TUESDAY);
    const sessions = plan.sessions.map((session) =>
      session.kind === 'warmup' ? { ...session, status: 'done' } : session,
    );

    assert.ok(askQuestion('briefing', { plan: { ...plan, sessions }, context }).facts.warmup);
  });

  it('paces each climb as the course analysis does', () => {
    const { facts } = askQuestion('briefing', tuesdayStep, { course: HILLY_COURSE });

    const { climbs } = analyzeCourse(HILLY_COURSE, { ...COACH_PROFILE, goalType: 'road' });
    assert.equal(climbs.length, 2);
    assert.deepEqual(facts.course.climbs, climbs);
  });

  it('reports a course that is not loaded', () => {
    assert.equal(
      askQuestion('briefing', tuesdayStep, { course: null }).facts.isCourseMissing,
      true,
    );
  });
});

describe('a stored briefing', () => {
  const withRace = addRace(tuesdayStep, TUESDAY);
  const briefing = askQuestion('briefing', withRace);

  it('is current while the plan holds its race', () => {
    assert.equal(isObsoleteBriefing(briefing, withRace.plan), false);
  });

  it('is obsolete once the plan lacks its race', () => {
    assert.equal(isObsoleteBriefing(briefing, tuesdayStep.plan), true);
  });

  it('is obsolete once its race is skipped', () => {
    const { plan } = patchSessions(withRace, TUESDAY, { status: 'skipped' });

    assert.equal(isObsoleteBriefing(briefing, plan), true);
  });

  it('is kept if its race was before the start of the plan', () => {
    const laterPlan = { ...tuesdayStep.plan, startDate: '2027-03-10' };

    assert.equal(isObsoleteBriefing(briefing, laterPlan), false);
  });
});
