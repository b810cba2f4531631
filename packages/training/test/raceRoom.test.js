import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { summarizeRaceRoom } from '../src/index.js';
import { listDates } from '../testing/calendar.js';
import { buildRiderA } from '../testing/riders.js';
import { startSeasonAt } from '../testing/season.js';
import { addRace, reportIllness } from '../testing/triggers.js';

/** Form stays at or below 0 from Tuesday on in this week, and a recovery week follows. */
const TIRED_MONDAY = '2027-03-15';
const RECOVERY_MONDAY = '2027-03-22';
const FRESH_MONDAY = '2027-03-29';

const startOn = (date) => startSeasonAt(buildRiderA(), date);
const summarizeStep = ({ plan, context }, date = context.today) =>
  summarizeRaceRoom(plan, context, date);

describe('summarizeRaceRoom', () => {
  it('has room for one race in an ordinary week', () => {
    assert.equal(summarizeStep(startOn(TIRED_MONDAY)).roomCount, 1);
  });

  it('has room for two races in a week that starts fresh', () => {
    assert.equal(summarizeStep(startOn(FRESH_MONDAY)).roomCount, 2);
  });

  it('names the session that a race on the date would replace', () => {
    const { replacedSession } = summarizeStep(startOn(TIRED_MONDAY), '2027-03-19');

    assert.equal(replacedSession.date, '2027-03-18');
  });

  it('reports a week with a race as full, with the reason', () => {
    const room = summarizeStep(addRace(startOn(TIRED_MONDAY), '2027-03-16'));

    assert.deepEqual(
      [room.races.length, room.roomCount, room.refusal.code],
      [1, 0, 'secondRaceNeedsForm'],
    );
  });

  it('skips a recovery week when it names the next week with room', () => {
    assert.equal(summarizeStep(startOn(TIRED_MONDAY)).nextWeekStartDate, FRESH_MONDAY);
  });

  it("suggests the day of that week's first hard session", () => {
    assert.equal(summarizeStep(startOn(TIRED_MONDAY)).nextWeekBestDate, '2027-03-30');
  });

  it('explains a recovery week by its lack of a hard session', () => {
    assert.equal(summarizeStep(startOn(RECOVERY_MONDAY)).refusal.code, 'noHardSessionLeft');
  });

  it('explains a week of illness by the illness', () => {
    const step = reportIllness(startOn(TIRED_MONDAY), TIRED_MONDAY, 3);

    assert.equal(summarizeStep(step).refusal.code, 'dateInIllness');
  });

  it('names no next week in race week', () => {
    const { refusal, nextWeekStartDate } = summarizeStep(startOn('2027-05-17'));

    assert.deepEqual([refusal.code, nextWeekStartDate], ['raceInRaceWeek', null]);
  });

  it('answers for a rider without a subscription', () => {
    const { plan, context } = startOn(FRESH_MONDAY);

    const room = summarizeRaceRoom(plan, { ...context, isAdaptationLocked: true }, FRESH_MONDAY);

    assert.equal(room.roomCount, 2);
  });

  it('gives the refusal of addRace on every day of a season', () => {
    const step = addRace(startOn('2027-03-10'), '2027-04-01');

    for (const date of listDates('2027-03-08', 80)) {
      const day = summarizeStep(step, date).days.find((other) => other.date === date);
      if (date !== '2027-04-01') assert.deepEqual(day.refusal, addRace(step, date).error, date);
    }
  });
});
