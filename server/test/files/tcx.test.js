import { describe, expect, it } from 'vitest';
import { buildPoints, buildTcx, expectRefusal, readContent, START } from './builders.js';

const POINTS = buildPoints(121);
const FIRST_LAP = { timerS: 60.2, distanceM: 610, tracks: [POINTS.slice(0, 60)] };
const SECOND_LAP = { timerS: 62.4, distanceM: 620, tracks: [POINTS.slice(60)] };

describe('reading a TCX file', () => {
  it('adds up the laps without a pause between them', () => {
    expect(readContent(buildTcx([FIRST_LAP, SECOND_LAP]))).toMatchObject({
      start: START,
      sport: 'cycle',
      durationS: 123,
      distanceM: 1230,
      normPowerW: 200,
      hrAvg: 140,
      samples: { resumeIndexes: [] },
    });
  });

  it('derives the totals from the points when a lap lacks them', () => {
    const laps = [FIRST_LAP, { tracks: SECOND_LAP.tracks }];

    expect(readContent(buildTcx(laps))).toMatchObject({ durationS: 121, distanceM: 1200 });
  });

  it('takes a second track in a lap for a pause', () => {
    const tracks = [POINTS.slice(0, 50), POINTS.slice(60)];

    expect(readContent(buildTcx([{ tracks }])).samples.resumeIndexes).toEqual([50]);
  });

  it('reads a lap without points', () => {
    expect(readContent(buildTcx([{ timerS: 3600, tracks: [] }]))).toMatchObject({
      start: START,
      durationS: 3600,
      elapsedS: null,
      route: null,
    });
  });

  it('keeps running power out of the samples', () => {
    expect(readContent(buildTcx([FIRST_LAP], 'Running'))).toMatchObject({
      sport: 'run',
      avgPowerW: 200,
      samples: { powerW: null },
    });
  });

  it('reads the sport Other as a ride when it has power', () => {
    expect(readContent(buildTcx([FIRST_LAP], 'Other')).sport).toBe('cycle');
  });

  it('refuses the sport Other without power', () => {
    const tracks = [buildPoints(121, () => ({ power: null }))];

    expectRefusal(buildTcx([{ tracks }], 'Other'), 'unsupportedSport');
  });

  it('refuses a course', () => {
    expectRefusal('<TrainingCenterDatabase><Courses/></TrainingCenterDatabase>', 'notAnActivity');
  });
});
