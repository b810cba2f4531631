import {
  CHANGE_CODES,
  DAY_BLOCKER_CODES,
  ERROR_CODES,
  EXPLANATION_CODES,
  explainSession,
  SETTINGS_ERROR_CODES,
  WARNING_CODES,
  WORKOUT_IDS,
} from '@peakward/training';
import { sampleSeasons } from '../../packages/training/testing/arbitraries';
import { simulateSeason } from '../../packages/training/testing/simulator';
import coach from '../i18n/en/coach.json';
import {
  describeExplanation,
  describeReason,
  describeRefusal,
  describeRefusalBriefly,
  describeWarning,
  describeWorkout,
  getSessionHeadline,
  getSessionTitle,
} from '.';

const MAX_TITLE_LENGTH = 20;

describe('the codes of the engine', () => {
  const getTextKey = (code) => (code.endsWith('Progression') ? 'progression' : code);

  it.each([
    ['reasons', CHANGE_CODES],
    ['blockedDays', DAY_BLOCKER_CODES.filter((code) => code !== 'unavailable')],
    ['refusals', ERROR_CODES],
    ['explanations', EXPLANATION_CODES.map(getTextKey)],
    ['warningTitles', WARNING_CODES],
    ['warningBodies', WARNING_CODES],
    ['warningAdvice', WARNING_CODES],
    ['settingsErrors', SETTINGS_ERROR_CODES],
    ['workouts', WORKOUT_IDS],
  ])('all have a text in %s', (section, codes) => {
    const hasText = (code) => code in coach[section] || `${code}_other` in coach[section];

    expect(codes.filter((code) => !hasText(code))).toEqual([]);
  });

  it.each(ERROR_CODES)('have a brief refusal of 2 to 5 words for %s', (code) => {
    expect(describeRefusalBriefly({ code, facts: {} })).toMatch(/^\S+( \S+){1,4}$/);
  });

  it('have a purpose and outdoor advice of their own for each workout', () => {
    const texts = WORKOUT_IDS.flatMap((id) => [
      coach.workouts[id].purpose,
      coach.workouts[id].outdoorAdvice,
    ]);

    expect(new Set(texts.filter(Boolean)).size).toBe(2 * WORKOUT_IDS.length);
  });
});

describe('the texts of simulated seasons', () => {
  const seasons = sampleSeasons(40, 1).map(simulateSeason);
  const lastSteps = seasons.map((steps) => steps.at(-1));

  function listTexts(ftpW) {
    const getRider = ({ context }) => ({ units: 'metric', ftpW, today: context.today });
    const listStepTexts = (step) => [
      ...step.changes.map(({ reason }) => describeReason(reason, getRider(step))),
      ...step.plan.warnings.flatMap((warning) =>
        Object.values(describeWarning(warning, getRider(step))),
      ),
      ...(step.error ? [describeRefusal(step.error, getRider(step))] : []),
    ];
    const listSessionTexts = (step) =>
      step.plan.sessions.flatMap((session) => [
        getSessionTitle(session),
        getSessionHeadline(session, getRider(step)),
        describeExplanation(explainSession(step.plan, session.id), getRider(step)),
        ...Object.values(describeWorkout(session, getRider(step)) ?? {}),
      ]);
    return [
      ...new Set([
        ...seasons.flat().flatMap(listStepTexts),
        ...lastSteps.flatMap(listSessionTexts),
      ]),
    ];
  }

  const texts = listTexts(null);

  it.each([
    ['a missing value', /undefined|null|NaN|Invalid date|\{\{|\[object/],
    ['an ISO date', /\d{4}-\d\d-\d\d/],
    ['a code or a key', /\b[a-z]+[A-Z]|\bvo2\b|coach\./],
    ['an unrounded number', /\d\.\d\d/],
    ['a ride of no length', /\b0 min/],
    ['stray spacing', /^\s|\s$|\s\s|\s[.,]/],
    ['the text for an unknown code', /This version of Peakward|Updating Peakward/],
    ['watts for a rider without an FTP', /\d W\b/],
  ])('never hold %s', (_description, pattern) => {
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  });

  it('have titles that fit a list row', () => {
    const titles = lastSteps.flatMap(({ plan }) => plan.sessions.map(getSessionTitle));

    expect(titles.filter((title) => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });
});

it('never says today or tomorrow in a reason, which is read again later', () => {
  expect(Object.values(coach.reasons).filter((text) => /to(day|morrow)/i.test(text))).toEqual([]);
});
