import courseTexts from '../../i18n/en/course.json';
import {
  describeCourseError,
  describeCourseSummary,
  describeDecision,
  describeDecisiveReason,
  formatGrade,
} from './courseText';

const FACTS = {
  climbNumber: 2,
  climbCount: 9,
  ascentM: 900,
  ascentPct: 33,
  toFinishM: 69_000,
  lastClimbToFinishM: 24_000,
  targetW: 212,
};
const DECISION_CODES = Object.keys(courseTexts.course.decisions);

const buildAnalysis = (code, facts, surface = 'road') => ({ surface, decision: { code, facts } });

test('a decision names the climb, its target and what follows', () => {
  expect(describeDecision(buildAnalysis('climbsFollow', FACTS), 'metric')).toBe(
    'Climb 2 holds 33% of the day’s ascent. Stay at 212 W there and you reach ' +
      'the last climb, 24 km from the line, with something left.',
  );
});

test.each(DECISION_CODES)('the decision %s has a target for a cyclist', (code) => {
  expect(describeDecision(buildAnalysis(code, FACTS), 'metric')).toMatch(/^[^{]+212 W[^{]+$/);
});

test.each(DECISION_CODES)('the decision %s has no watts for a runner', (code) => {
  const analysis = buildAnalysis(code, { ...FACTS, targetW: null }, null);

  expect(describeDecision(analysis, 'metric')).not.toMatch(/ W\b|\{\{|course\.|wind/);
});

test('a decisive climb at the finish says that the race ends there', () => {
  const climb = { decisiveReason: 'onlyClimb', ascentPct: 98, toFinishM: 40 };

  expect(describeDecisiveReason(climb, 'metric')).toMatch(/98% .* ends at its top/);
});

test('a summary follows the units', () => {
  const summary = { distanceM: 160_000, ascentM: 2140, climbCount: 0 };

  expect(describeCourseSummary(summary, 'imperial')).toBe('99 mi · 7,021 ft up · no climbs');
});

test('a grade that rounds to zero has no sign', () => {
  expect([-0.04, -2].map(formatGrade)).toEqual(['0.0%', '−2.0%']);
});

test('an error that is not about the file keeps its general message', () => {
  expect(describeCourseError({ code: 'offline', facts: {} }, 'metric')).toMatch(/connection/);
});
