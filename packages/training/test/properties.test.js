import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  riderArbitrary,
  runnerArbitrary,
  runningSeasonArbitrary,
  seasonArbitrary,
} from '../testing/arbitraries.js';
import { assertValidSeason } from '../testing/assertions.js';
import { addDays, countDays, listDates } from '../testing/calendar.js';
import { buildRiderB, START_DATE } from '../testing/riders.js';
import { listSteps, rideUntil, startSeason } from '../testing/season.js';
import { simulateSeason } from '../testing/simulator.js';
import { listViolations } from '../testing/violations.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_301);

const SPORTS = [
  { sport: 'cycling', athletes: riderArbitrary, seasons: seasonArbitrary },
  { sport: 'running', athletes: runnerArbitrary, seasons: runningSeasonArbitrary },
];

function assertProperty(arbitrary, numRuns, predicate) {
  fc.assert(fc.property(arbitrary, predicate), { seed: SEED, numRuns, includeErrorInReport: true });
}

describe('properties', () => {
  it('keeps every invariant for each pair of start and goal weekdays', () => {
    for (const today of listDates(START_DATE, 7)) {
      for (const date of listDates('2027-05-17', 7)) {
        assertValidSeason(startSeason(buildRiderB({ goalEvent: { date } }), { today }));
      }
    }
  });
});

for (const { sport, athletes, seasons } of SPORTS) {
  describe(`properties of ${sport}`, () => {
    it('keeps every invariant in a new plan for any athlete', () => {
      assertProperty(athletes, 400, ({ settings, startDate }) => {
        assertValidSeason(startSeason(settings, { today: startDate }));
      });
    });

    it('never changes a plan that is ridden as written', () => {
      assertProperty(athletes, 40, ({ settings, startDate }) => {
        const dates = listDates(
          addDays(startDate, 1),
          countDays(startDate, settings.goalEvent.date) + 7,
        );

        const step = dates.reduce(rideUntil, startSeason(settings, { today: startDate }));

        assert.deepEqual(
          listSteps(step).flatMap(({ changes }) => changes),
          [],
        );
      });
    });

    it('keeps every invariant through any sequence of events', () => {
      assertProperty(seasons, 60, (season) => {
        assert.deepEqual(simulateSeason(season).flatMap(listViolations), []);
      });
    });
  });
}
