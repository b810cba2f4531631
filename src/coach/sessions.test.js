import { describeEffort, describeWorkout, getSessionHeadline, getSessionTitle } from '.';

const RIDER = { units: 'metric', ftpW: 250, today: '2027-03-09' };

function buildSession(kind, durationMin, [id, targetPctFtp, repetitionCount = 0, minutes = 0]) {
  const workout = { id, targetPctFtp, repetitionCount, repetitionS: minutes * 60 };
  return { kind, role: null, durationS: durationMin * 60, targetDistanceM: null, workout };
}

const THRESHOLD = buildSession('threshold', 75, ['threshold', 98, 3, 12]);
const LONG_RIDE = buildSession('long', 150, ['longSteady', 66]);
const DRESS_REHEARSAL = { ...LONG_RIDE, role: 'finalLongRide', targetDistanceM: 84_000 };
const ILL_DAY = { kind: 'recovery', role: 'illness', durationS: 0, workout: null };

describe('getSessionTitle', () => {
  it.each([
    ['Threshold 3 × 12', THRESHOLD],
    ['VO2 max 5 × 3', buildSession('vo2', 60, ['vo2Intervals', 112, 5, 3])],
    ['Long ride', LONG_RIDE],
    ['Dress rehearsal', DRESS_REHEARSAL],
    ['Recovery', ILL_DAY],
  ])('gives "%s"', (expectedTitle, session) => {
    expect(getSessionTitle(session)).toBe(expectedTitle);
  });

  it('falls back to the kind for an unknown workout', () => {
    expect(getSessionTitle(buildSession('vo2', 60, ['microbursts', 130]))).toBe('VO2 max');
  });
});

describe('getSessionHeadline', () => {
  it.each([
    ['3 × 12 min at 245 W', THRESHOLD],
    ['2:30 h steady at 165 W', LONG_RIDE],
    ['3:00 h with 2 × 20 min at 200 W', buildSession('long', 180, ['longTempo', 80, 2, 20])],
    ['84 km in about 2:30 h', DRESS_REHEARSAL],
    ['Rest and recover', ILL_DAY],
  ])('gives "%s"', (expectedHeadline, session) => {
    expect(getSessionHeadline(session, RIDER)).toBe(expectedHeadline);
  });

  it('shows % FTP to a rider without an FTP', () => {
    expect(getSessionHeadline(THRESHOLD, { ...RIDER, ftpW: null })).toBe('3 × 12 min at 98% FTP');
  });

  it("follows the rider's units", () => {
    expect(getSessionHeadline(DRESS_REHEARSAL, { ...RIDER, units: 'imperial' })).toBe(
      '52 mi in about 2:30 h',
    );
  });
});

describe('describeWorkout', () => {
  it("puts the session's own length and power in the outdoor advice", () => {
    expect(describeWorkout(THRESHOLD, RIDER).outdoorAdvice).toMatch(/12 min of road.*245 W/);
  });

  it('returns null on a day without riding', () => {
    expect(describeWorkout(ILL_DAY, RIDER)).toBeNull();
  });
});

describe('describeEffort', () => {
  it.each([
    [68, 'Easy, you can chat'],
    [98, 'Hard, a few words at a time'],
    [160, 'Flat out'],
  ])('describes %d%% FTP as "%s"', (pctFtp, expectedText) => {
    expect(describeEffort(pctFtp)).toBe(expectedText);
  });
});
