import { RACE_LESSON_CODES } from '@peakward/training';
import races from '../../i18n/en/races.json';
import { describeLesson, formatFieldStanding } from './analysisText';

test.each([
  [10, 80, 'Top 20%'],
  [1, 100, '1st'],
  [2, 100, 'Top 1%'],
  [32, 31, '32nd'],
  [1, null, '1st'],
])('position %i at percentile %s reads "%s"', (position, fieldPercentile, expected) => {
  expect(formatFieldStanding({ race: { placing: { position } }, fieldPercentile })).toBe(expected);
});

test('a race without a result has no standing', () => {
  expect(formatFieldStanding({ race: { placing: null }, fieldPercentile: null })).toBeNull();
});

test('every lesson of the engine has a text', () => {
  expect(Object.keys(races.races.analysis.lessons)).toEqual(RACE_LESSON_CODES);
});

test('a lesson words its times and watts', () => {
  const facts = { surgeNumber: 3, startS: 1260, durationS: 45, shortfallW: 33 };

  expect(describeLesson({ code: 'missedSurge', facts }).body).toMatch(
    /^Another 33 W for 45 s would have answered surge 3 at 21:00\./,
  );
});
