import i18next from 'i18next';
import runnerWording from './en/runnerWording.json';
import { LANGUAGE_BY_SPORT, setWordingSport } from './sportWording';
import { t } from '.';

const listKeys = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );

afterEach(() => setWordingSport('cycle'));

test('every text for runners replaces one that exists', () => {
  const isDefined = (key) => i18next.exists(key.replace(/_one$/, ''), { lng: 'en', count: 1 });

  expect(listKeys(runnerWording).filter((key) => !isDefined(key))).toEqual([]);
});

test('a runner reads the text for runners', () => {
  setWordingSport('run');

  expect(t('ride.add')).toBe('Add a run');
});

test('a runner reads a shared variant of a replaced text', () => {
  setWordingSport('run');

  expect(t('coach.reasons.eventNotRidden', { context: 'skipped', date: 'Monday' })).toMatch(
    /^You skipped/,
  );
});

test('plurals work for a runner', () => {
  setWordingSport('run');

  expect([1, 2].map((count) => t('coach.days', { count }))).toEqual(['1 day', '2 days']);
});

test("a runner's ride is still called a ride", () => {
  setWordingSport('run');

  expect(t('ride.deleteTitle', { lng: LANGUAGE_BY_SPORT.cycle })).toBe('Delete this ride?');
});
