import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildCourse, buildCourseWithoutElevation } from '../../testing/courses.js';
import { analyzeCourse } from './analyzeCourse.js';

const RIDER = { ftpW: 250, weightKg: 75, goalType: 'road' };

const buildFlat = (lengthM) => [[lengthM, 0]];
const buildHill = (lengthM, gradePct) => [
  [lengthM, gradePct],
  [lengthM, -gradePct],
];
const joinSections = (...parts) => buildCourse(...parts.flat());

const FONDO = joinSections(
  buildFlat(40_000),
  buildHill(10_000, 7),
  buildFlat(40_000),
  buildHill(2000, 6),
  buildFlat(16_000),
);

const estimateFondoS = (changes) => analyzeCourse(FONDO, { ...RIDER, ...changes }).finish.estimateS;
const listReasons = (course) =>
  analyzeCourse(course, RIDER).climbs.map(({ decisiveReason }) => decisiveReason);

describe('the finish estimate', () => {
  it('is -5% to +10% around the time at the sustainable power', () => {
    // 250 W x 0.8 for 3 hours is 200 W, which gives 33.43 km/h.
    assert.deepEqual(analyzeCourse(buildCourse([100_300, 0]), RIDER).finish, {
      estimateS: 180 * 60,
      minS: 171 * 60,
      maxS: 198 * 60,
      powerW: 200,
    });
  });

  it('is shorter with a higher FTP', () => {
    assert.ok(estimateFondoS({ ftpW: 280 }) < estimateFondoS());
  });

  it('is longer for a heavier rider', () => {
    assert.ok(estimateFondoS({ weightKg: 90 }) > estimateFondoS());
  });

  it('is longer on gravel', () => {
    assert.ok(estimateFondoS({ goalType: 'gravel' }) > estimateFondoS());
  });

  it('caps a descent at 60 km/h', () => {
    assert.equal(analyzeCourse(buildCourse([20_000, -10]), RIDER).finish.estimateS, 20 * 60);
  });

  it('assumes rolling roads without elevation', () => {
    const { finish } = analyzeCourse(buildCourseWithoutElevation(100_300), RIDER);

    assert.ok(finish.estimateS > 180 * 60);
  });
});

describe('climb pacing', () => {
  it('rides a climb of under an hour, alone, at FTP', () => {
    const { pacing } = analyzeCourse(buildCourse([10_000, 7]), RIDER).climbs[0];
    const speedKmh = (10 * 3600) / pacing.durationS;

    assert.deepEqual([pacing.targetW, speedKmh.toFixed(2)], [250, '13.63']);
  });

  it("puts each target between the day's power and FTP, higher for the shorter climb", () => {
    const { finish, climbs } = analyzeCourse(FONDO, RIDER);
    const [longW, shortW] = climbs.map(({ pacing }) => pacing.targetW);

    assert.ok(finish.powerW < longW && longW < shortW && shortW < RIDER.ftpW);
  });

  it('reaches the top of a summit finish at the finish time', () => {
    const { finish, climbs } = analyzeCourse(buildCourse([60_000, 0], [10_000, 7]), RIDER);
    const { arrivalS, durationS } = climbs[0].pacing;

    assert.equal(Math.round((arrivalS + durationS) / 60) * 60, finish.estimateS);
  });
});

describe('decisive climbs', () => {
  it('is the later of two equal climbs', () => {
    const course = joinSections(buildHill(5000, 6), buildFlat(40_000), buildHill(5000, 6));

    assert.deepEqual(listReasons(course), [null, 'hardest']);
  });

  it('is a smaller climb that comes much later', () => {
    const course = joinSections(buildHill(6000, 6), buildFlat(80_000), buildHill(5000, 6));

    assert.deepEqual(listReasons(course), [null, 'late']);
  });

  it('includes a second climb of almost the same weight', () => {
    const course = joinSections(buildFlat(90_000), buildHill(3000, 6), buildHill(3000, 6));

    assert.deepEqual(listReasons(course), ['nearlyHardest', 'hardest']);
  });
});

describe('how the race is decided', () => {
  const repeatPart = (count, part) => Array.from({ length: count }, () => part).flat();

  for (const [expectedCode, course] of Object.entries({
    noElevation: buildCourseWithoutElevation(50_000),
    flat: buildCourse([50_000, 0]),
    rolling: joinSections(repeatPart(20, buildHill(1000, 2))),
    summitFinish: buildCourse([50_000, 0], [8000, 7]),
    shortClimbs: joinSections(buildFlat(50_000), buildHill(800, 6), buildFlat(5000)),
    attrition: joinSections(repeatPart(8, buildHill(3000, 5))),
    lastClimb: joinSections(buildFlat(80_000), buildHill(6000, 6)),
    longRunIn: joinSections(buildHill(6000, 6), buildFlat(80_000)),
  })) {
    it(`recognizes ${expectedCode}`, () => {
      assert.equal(analyzeCourse(course, RIDER).decision.code, expectedCode);
    });
  }

  it('names the decisive climb, its target and the last climb', () => {
    const { decision, climbs } = analyzeCourse(FONDO, RIDER);

    assert.deepEqual(decision, {
      code: 'climbsFollow',
      facts: {
        climbNumber: 1,
        ascentPct: 85,
        toFinishM: 70_000,
        targetW: climbs[0].pacing.targetW,
        lastClimbToFinishM: 20_000,
      },
    });
  });
});

describe('without times and watts', () => {
  for (const [name, changes, expectedFields] of [
    ['no FTP', { ftpW: null }, ['ftpW']],
    ['no weight', { weightKg: null }, ['weightKg']],
    ['a run', { goalType: 'run' }, []],
  ]) {
    it(`still lists the climbs for ${name}`, () => {
      const analysis = analyzeCourse(FONDO, { ...RIDER, ...changes });

      assert.deepEqual(analysis.missingFields, expectedFields);
      assert.equal(analysis.finish, null);
      assert.equal(analysis.decision.facts.targetW, null);
      assert.deepEqual(
        analysis.climbs.map(({ category, pacing }) => [category, pacing]),
        [
          ['1', null],
          ['4', null],
        ],
      );
    });
  }
});
