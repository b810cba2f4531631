import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateStrengthProfile } from './calculateStrengthProfile.js';

/** The middle of the men's table on every axis, at 100 kg. */
const MEDIAN_POWERS_W = { 5: 1763, 60: 858, 300: 497 };

function calculateProfile(powersW, rider) {
  const curve = Object.entries({ ...MEDIAN_POWERS_W, ...powersW })
    .filter(([, powerW]) => powerW !== null)
    .map(([durationS, powerW]) => ({ durationS: Number(durationS), powerW }));
  return calculateStrengthProfile({ curve, ftpW: 413, weightKg: 100, table: 'men', ...rider });
}

const listScores = ({ axes }) => axes.map(({ score }) => score);

describe('calculateStrengthProfile', () => {
  it('scores a man at 4.13 W/kg FTP 50', () => {
    assert.deepEqual(calculateProfile().axes[3], {
      key: 'ftp',
      durationS: 3600,
      powerW: 413,
      wPerKg: 4.13,
      score: 50,
    });
  });

  it('scores a woman at 3.6 W/kg FTP 50', () => {
    assert.equal(calculateProfile({}, { ftpW: 360, table: 'women' }).axes[3].score, 50);
  });

  it('clamps scores to the table', () => {
    assert.deepEqual(listScores(calculateProfile({ 5: 2600, 60: 500 })), [100, 0, 50, 50]);
  });

  for (const [expectedType, powersW, rider] of [
    ['sprinter', { 5: 1914 }],
    ['attacker', { 60: 950 }],
    ['climber', { 300: 600 }],
    ['timeTrialist', {}, { ftpW: 480 }],
    ['allRounder', { 5: 1898 }],
  ]) {
    it(`recognizes the type ${expectedType}`, () => {
      assert.equal(calculateProfile(powersW, rider).riderType, expectedType);
    });
  }

  it('names the weakest axis', () => {
    assert.equal(calculateProfile({ 300: 400 }).weakestKey, 'climb');
  });

  it('names the missing efforts instead of a type', () => {
    const { riderType, missingKeys } = calculateProfile({ 60: null }, { ftpW: null });

    assert.deepEqual([riderType, missingKeys], [null, ['attack', 'ftp']]);
  });

  it('has no scores without a weight', () => {
    assert.deepEqual(listScores(calculateProfile({}, { weightKg: null })), [
      null,
      null,
      null,
      null,
    ]);
  });
});
