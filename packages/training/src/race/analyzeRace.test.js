import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildChannel, buildSamples } from '../../testing/samples.js';
import { analyzeRace } from './analyzeRace.js';

const PACK = buildChannel([600, 3], [30, 5], [570, 3]);
const RESULT = { startOffsetS: 0, durationS: 1200, position: 10, finisherCount: 46 };
const FIELD = { result: { ...RESULT, packWPerKg: PACK } };

// A rider of 80 kg, for whom 3 W/kg is 240 W, with a tank of 18,880 J above 250 W.
function analyzeBlocks(blocks, { resumeIndexes = [], pauseDurationsS, ...overrides } = {}) {
  return analyzeRace({
    samples: buildSamples({ powerW: buildChannel(...blocks), resumeIndexes, pauseDurationsS }),
    result: null,
    bestEfforts: [],
    ftpW: 250,
    weightKg: 80,
    ...overrides,
  });
}

const STEADY = [[1200, 240]];

describe('analyzeRace', () => {
  it('gives the 10th of 46 the 80th percentile', () => {
    assert.equal(analyzeBlocks(STEADY, FIELD).fieldPercentile, 80);
  });

  it('gives the only finisher no percentile', () => {
    const result = { ...FIELD.result, position: 1, finisherCount: 1 };

    assert.equal(analyzeBlocks(STEADY, { result }).fieldPercentile, null);
  });

  it('takes the sprint from the last minute only', () => {
    // prettier-ignore
    const { sprint } = analyzeBlocks([[10, 1000], [1175, 240], [5, 800], [10, 500]]);

    assert.deepEqual([sprint.best5sW, sprint.best15sW], [800, 600]);
  });

  it('leaves out the warm-up and the cool-down that the result excludes', () => {
    const result = { ...FIELD.result, startOffsetS: 300 };
    // prettier-ignore
    const blocks = [[300, 120], [600, 240], [30, 400], [565, 240], [5, 800], [300, 100]];

    const { durationS, surges, sprint } = analyzeBlocks(blocks, { result });

    assert.deepEqual([durationS, surges[0].isAnswered, sprint.best5sW], [1200, true, 800]);
  });

  it('aligns a recording that began after the start', () => {
    const result = { ...FIELD.result, startOffsetS: -40 };
    // prettier-ignore
    const { surges } = analyzeBlocks([[560, 240], [30, 400], [570, 240]], { result });

    assert.equal(surges[0].isAnswered, true);
  });

  it('aligns a recording across its pauses', () => {
    const result = { ...FIELD.result, startOffsetS: 420 };
    const pauses = { resumeIndexes: [300, 400], pauseDurationsS: [120, 50] };
    // prettier-ignore
    const blocks = [[300, 120], [550, 240], [30, 400], [570, 240]];

    const { durationS, surges } = analyzeBlocks(blocks, { result, ...pauses });

    assert.deepEqual([durationS, surges[0].isAnswered], [1200, true]);
  });

  it('finds the surges of a recording that was paused only after the finish', () => {
    const { surges } = analyzeBlocks([[1500, 240]], { ...FIELD, resumeIndexes: [1200] });

    assert.equal(surges.length, 1);
  });

  it('shows a tank that the rider exceeds as empty', () => {
    // prettier-ignore
    const { tank } = analyzeBlocks([[600, 250], [600, 350]]);

    assert.deepEqual([tank.energyTank[0], tank.lowestPct, tank.lowestAtS], [100, 0, 788]);
  });

  it('limits the tank of a 48-hour ride to 301 points', () => {
    assert.equal(analyzeBlocks([[172_800, 200]]).tank.energyTank.length, 301);
  });

  for (const [cause, overrides] of Object.entries({
    noField: {},
    noWeight: { ...FIELD, weightKg: null },
    paused: { ...FIELD, resumeIndexes: [100] },
    noPower: { ...FIELD, samples: null },
  })) {
    it(`gives no surges with the cause ${cause}`, () => {
      const { surges, noSurgesCause } = analyzeBlocks(STEADY, overrides);

      assert.deepEqual([surges, noSurgesCause], [null, cause]);
    });
  }

  it('gives the percentile without power', () => {
    assert.equal(analyzeBlocks(STEADY, { ...FIELD, samples: null }).fieldPercentile, 80);
  });

  it('gives two lessons without a field and an FTP', () => {
    const { tank, lessons } = analyzeBlocks(STEADY, { ftpW: null });

    assert.equal(tank, null);
    assert.deepEqual(
      lessons.map(({ code }) => code),
      ['noSprint', 'evenPacing'],
    );
  });
});

describe('the lessons of a race', () => {
  const WITHOUT_TANK = { ftpW: null };

  // prettier-ignore
  const CASES = [
    ['missedOnLowTank', [[450, 240], [150, 350], [600, 240]], FIELD, { surgeNumber: 1, startS: 600, tankPct: 21 }],
    ['missedSurge', STEADY, FIELD, { surgeNumber: 1, startS: 600, durationS: 31, shortfallW: 116 }],
    ['workedBetweenSurges', [[600, 260], [30, 400], [570, 260]], FIELD, { excessW: 20 }],
    ['answeredAll', [[600, 240], [30, 400], [570, 240]], FIELD, { surgeCount: 1 }],
    ['lowTankBeforeSprint', [[990, 240], [150, 350], [60, 240]], {}, { tankPct: 21 }],
    ['unusedTank', STEADY, {}, { tankPct: 100 }],
    ['faded', [[600, 250], [600, 200]], {}, { firstW: 250, lastW: 200 }],
    ['finishedStronger', [[600, 200], [600, 250]], WITHOUT_TANK, { firstW: 200, lastW: 250 }],
    ['evenPacing', STEADY, WITHOUT_TANK, { firstW: 240, lastW: 240 }],
    ['noSprint', STEADY, {}, { best5sW: 240, averageW: 240 }],
    ['sprintFaded', [[1185, 240], [5, 900], [10, 450]], {}, { best5sW: 900, best15sW: 600 }],
    ['sprintHeld', [[1185, 240], [15, 800]], {}, { best5sW: 800, best15sW: 800 }],
  ];

  for (const [code, blocks, overrides, facts] of CASES) {
    it(`include ${code} with its facts`, () => {
      const { lessons } = analyzeBlocks(blocks, overrides);

      assert.deepEqual(lessons.find((lesson) => lesson.code === code)?.facts, facts);
    });
  }

  it('are the three that cost the most', () => {
    assert.deepEqual(
      analyzeBlocks(STEADY, FIELD).lessons.map(({ code }) => code),
      ['missedSurge', 'unusedTank', 'noSprint'],
    );
  });
});
