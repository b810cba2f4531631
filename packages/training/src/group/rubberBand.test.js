import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { BIKE_MASS_KG, calculateSpeedKmh } from '../load/finishTime.js';
import { calculateGapS, projectPositionM } from './road.js';
import { advanceRider } from './rubberBand.js';

const HOUR_S = 3600;

// A warm-up, then 8 minutes at threshold and 4 minutes easy in turn.
function getTargetShare(second) {
  if (second < 600) return 0.6;
  return (second - 600) % 720 < 480 ? 1 : 0.5;
}

// Each rider ticks once a second, at an offset of their own.
function simulateRide(ftpsW, { hasRubberBand, isDisconnected = () => false }) {
  const riders = ftpsW.map(() => null);
  const ownDistancesM = ftpsW.map(() => 0);
  for (let second = 0; second < HOUR_S; second += 1) {
    ftpsW.forEach((ftpW, index) => {
      const powerW = ftpW * getTargetShare(second);
      const massKg = 75 + BIKE_MASS_KG;
      const ownSpeedKmh = calculateSpeedKmh({ powerW, massKg, grade: 0, surface: 'road' });
      ownDistancesM[index] += ownSpeedKmh / 3.6;
      if (isDisconnected(index, second)) return;
      const tickedAtMs = (second + index / ftpsW.length) * 1000;
      const tick = { ownSpeedKmh, ownDistanceM: ownDistancesM[index], tickedAtMs };
      const others = riders.filter((rider, otherIndex) => rider && otherIndex !== index);
      riders[index] = advanceRider(riders[index], tick, { others, hasRubberBand });
    });
  }
  return riders.map((rider) => ({ ...rider, positionM: projectPositionM(rider, HOUR_S * 1000) }));
}

const measureSpreadS = (riders) => Math.abs(calculateGapS(riders[0], riders.at(-1)));

function buildRider(values) {
  const defaults = { positionM: 1000, speedKmh: 36, ownSpeedKmh: 36, ownDistanceM: 1000 };
  return { ...defaults, tickedAtMs: 0, ...values };
}

// The rider is at 1,000 m and has 36 km/h, which is 10 m/s.
function advanceAmong(others, tickValues) {
  return advanceRider(buildRider(), buildRider(tickValues), { others, hasRubberBand: true });
}

describe('an hour of intervals', () => {
  test('riders of 150 W and 300 W FTP finish within 10 s with the band on', () => {
    assert.ok(measureSpreadS(simulateRide([150, 300], { hasRubberBand: true })) <= 10);
  });

  test('riders of 150 W and 300 W FTP finish more than 10 minutes apart with the band off', () => {
    assert.ok(measureSpreadS(simulateRide([150, 300], { hasRubberBand: false })) > 600);
  });

  test('ten riders from 100 W to 460 W FTP finish within 10 s', () => {
    const ftpsW = Array.from({ length: 10 }, (_, index) => 100 + index * 40);

    assert.ok(measureSpreadS(simulateRide(ftpsW, { hasRubberBand: true })) <= 10);
  });

  test('the weaker rider finishes with the other after 15 minutes without a connection', () => {
    const isDisconnected = (index, second) => index === 0 && second >= 1200 && second < 2100;

    const riders = simulateRide([150, 300], { hasRubberBand: true, isDisconnected });

    assert.ok(measureSpreadS(riders) <= 10);
  });
});

describe('virtual speed', () => {
  test('rises for a rider who is 59 s behind', () => {
    assert.ok(advanceAmong([buildRider({ positionM: 1590 })]).speedKmh > 36);
  });

  test('falls for a rider who is 59 s ahead', () => {
    assert.ok(advanceAmong([buildRider({ positionM: 410 })]).speedKmh < 36);
  });

  test('comes from power alone for a rider who is 61 s behind', () => {
    assert.equal(advanceAmong([buildRider({ positionM: 1610 })]).speedKmh, 36);
  });

  test('follows a distant rider who is linked through the next one', () => {
    const next = buildRider({ positionM: 1500 });
    const distant = buildRider({ positionM: 2000, ownSpeedKmh: 48 });

    assert.ok(advanceAmong([next, distant]).speedKmh > advanceAmong([next]).speedKmh);
  });

  test('is 0 for a rider who stops pedalling', () => {
    assert.equal(advanceAmong([buildRider()], { ownSpeedKmh: 0 }).speedKmh, 0);
  });

  test('ignores a rider who has stopped pedalling', () => {
    assert.equal(advanceAmong([buildRider({ positionM: 900, ownSpeedKmh: 0 })]).speedKmh, 36);
  });

  test('ignores a disconnected rider', () => {
    assert.equal(advanceAmong([buildRider({ positionM: 900, tickedAtMs: -6000 })]).speedKmh, 36);
  });
});

describe('position', () => {
  test('starts beside the leader', () => {
    const others = [buildRider({ positionM: 400 }), buildRider({ positionM: 9000 })];

    const rider = advanceRider(null, buildRider(), { others, hasRubberBand: false });

    assert.equal(rider.positionM, 9000);
  });

  test('gains the distance ridden while disconnected', () => {
    assert.equal(advanceAmong([], { tickedAtMs: 60_000, ownDistanceM: 1550 }).positionM, 1550);
  });

  test('gains at most 20 m a second while disconnected', () => {
    assert.equal(advanceAmong([], { tickedAtMs: 60_000, ownDistanceM: 99_000 }).positionM, 2200);
  });

  test("stays when the phone's distance restarts at 0", () => {
    assert.equal(advanceAmong([], { tickedAtMs: 60_000, ownDistanceM: 0 }).positionM, 1000);
  });
});
