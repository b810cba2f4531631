import { findPhaseLabels } from './findPhaseLabels';

const buildWeeks = (weekCountByPhase) =>
  Object.entries(weekCountByPhase).flatMap(([phase, weekCount]) =>
    Array(weekCount).fill({ phase }),
  );

test('each label starts under the first week of its phase', () => {
  const labels = findPhaseLabels(buildWeeks({ base: 5, build: 5 }), { width: 300, labelWidth: 40 });
  expect(labels).toEqual([
    { phase: 'base', left: 0 },
    { phase: 'build', left: 150 },
  ]);
});

test('labels of short phases shift left instead of overlapping', () => {
  const weeks = buildWeeks({ base: 46, peak: 2, taper: 2 });
  const labels = findPhaseLabels(weeks, { width: 300, labelWidth: 40 });
  expect(labels.map((label) => label.left)).toEqual([0, 220, 260]);
});
