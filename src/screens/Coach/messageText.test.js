import {
  runningSeasonArbitrary,
  sampleSeasons,
} from '../../../packages/training/testing/arbitraries';
import { listSeasonMessages } from '../../../packages/training/testing/coach';
import { simulateSeason } from '../../../packages/training/testing/simulator';
import { findUnfoundedFigures, listFigures } from '../../../test/app/coachNumbers';
import { describeReason, getSessionHeadline, getSessionTitle } from '../../coach';
import coachFeed from '../../i18n/en/coachFeed.json';
import { setWordingSport } from '../../i18n/sportWording';
import { describeChange } from '../Changes/describeChange';
import { describeClimbSize, formatClimbTime } from '../Course/courseText';
import { describeBriefing, listBriefingStats } from './briefingText';
import { getMessageRider } from './formatMessageFacts';
import { listFactGroups } from './listFactGroups';
import { describeMessage } from './messageText';

const SEASON_COUNT = 10;

function listBriefingTexts(facts, rider) {
  const { checklist, ...sections } = describeBriefing(facts, rider);
  return [
    ...Object.values(sections),
    ...checklist.map(({ label }) => label),
    ...listBriefingStats(facts, rider).map(({ value }) => value),
    ...(facts.course?.climbs ?? []).flatMap((climb) => [
      describeClimbSize(climb, rider.units),
      climb.pacing && formatClimbTime(climb.pacing.durationS),
    ]),
  ];
}

// Everything that a message says in words, including its rows of sessions and changes.
function getFullText(message, rider) {
  const { facts } = message;
  const { changes = [], keySessions = [], session } = facts;
  return [
    ...Object.values(describeMessage(message, rider)),
    ...[...keySessions, session]
      .filter(Boolean)
      .flatMap((listed) => [getSessionTitle(listed), getSessionHeadline(listed, rider)]),
    ...changes.flatMap((change) => [
      ...Object.values(describeChange(change, changes)),
      describeReason(change.reason, rider),
    ]),
    ...(message.type === 'briefing' ? listBriefingTexts(facts, rider) : []),
  ]
    .filter(Boolean)
    .join(' | ');
}

function listDescribedMessages(seasons, sport) {
  setWordingSport(sport);
  return seasons
    .map(simulateSeason)
    .flatMap(listSeasonMessages)
    .map((stored, index) => {
      const message = JSON.parse(JSON.stringify(stored));
      const rider = getMessageRider(message, { units: index % 2 ? 'metric' : 'imperial', sport });
      return { ...message, rider, text: getFullText(message, rider) };
    });
}

const runnerMessages = listDescribedMessages(
  sampleSeasons(SEASON_COUNT, 1, runningSeasonArbitrary),
  'run',
);
const messages = [
  ...runnerMessages,
  ...listDescribedMessages(sampleSeasons(SEASON_COUNT, 1), 'cycle'),
];

const findUnfounded = ({ text, facts, rider }) => findUnfoundedFigures(text, facts, rider.units);

describe('the messages of simulated seasons', () => {
  const types = Object.keys(coachFeed.coachFeed.types).filter((type) => type !== 'unknown');

  test.each(types)('of type %s take every number from their facts', (type) => {
    const ofType = messages.filter((message) => message.type === type);

    const faults = ofType.flatMap((message) =>
      findUnfounded(message).map((figure) => `${figure} in: ${message.text}`),
    );

    expect(ofType.length).toBeGreaterThanOrEqual(SEASON_COUNT);
    expect(faults.slice(0, 5)).toEqual([]);
  });

  test('fail that check when a power in their text is off by one watt', () => {
    const addWatt = (text) => text.replace(/(\d+) W/, (_match, watts) => `${Number(watts) + 1} W`);
    const withPower = messages.filter(
      ({ type, text }) => type === 'whySession' && /\d W/.test(text),
    );

    const undetected = withPower.filter(
      (message) => findUnfounded({ ...message, text: addWatt(message.text) }).length === 0,
    );

    expect(withPower.length).toBeGreaterThan(0);
    expect(undetected).toEqual([]);
  });

  test('show no key, placeholder, missing value or ISO date', () => {
    const fault = /coachFeed\.|\{\{|undefined|null|NaN|Invalid|\d{4}-\d\d-\d\d| {2}| [.,]/;

    expect(messages.filter(({ text }) => fault.test(text)).slice(0, 3)).toEqual([]);
  });

  test('have a label for each number that they can show', () => {
    const rows = messages.flatMap(({ facts, rider }) =>
      listFactGroups(facts, rider).flatMap((group) => group.rows.map((row) => ({ ...row, facts }))),
    );

    expect(rows.filter(({ label }) => label === 'Other').slice(0, 1)).toEqual([]);
  });

  test('speak to a runner of pace, and never of rides or power', () => {
    const cyclingWords = /\b(rid(e|es|ing|den)|rode|bike|FTP|watts?|power|\d+ W)\b/i;
    const briefings = runnerMessages.filter(({ type }) => type === 'briefing');

    expect(
      runnerMessages
        .map(({ text }) => text)
        .filter((text) => cyclingWords.test(text))
        .slice(0, 5),
    ).toEqual([]);
    expect(briefings.some(({ text }) => /\d:\d\d \/(km|mi)/.test(text))).toBe(true);
  });

  test('hold no recovery values', () => {
    const factsText = JSON.stringify(messages.map(({ facts }) => facts));

    expect(factsText).not.toMatch(/hrv|restingHr|sleep|breath/i);
  });
});

test("the coach's wording has no number of its own", () => {
  expect(listFigures(JSON.stringify(coachFeed))).toEqual([]);
});

test('a message from a newer server asks for an update', () => {
  expect(describeMessage({ type: 'horoscope', facts: {} }, {}).body).toBe(
    'Update Peakward to read it.',
  );
});
