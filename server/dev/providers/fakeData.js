import { addDays, getWeekStartDate } from '@peakward/training';
import { createRandom } from '../rides/random.js';
import { buildEasyRide, buildHillRide, buildTrainerRide } from '../rides/rideTemplates.js';
import { simulateRace } from '../rides/simulateRace.js';
import { simulateRide } from '../rides/simulateRide.js';

/** @import { ProviderActivity, ProviderRaceResult } from '../../src/providers/types.js' */

const FTP_W = 250;

// Days count from the Monday of the week in which the rider linked the provider.
const SHARED_RIDE = { day: -5, time: '11:00:00', name: 'Lunch loop', buildTemplate: buildEasyRide };

export const FAKE_PLATFORMS = {
  bikeComputerA: {
    name: 'Waypost',
    canSendSessions: true,
    rides: [
      { day: -14, time: '11:10:00', name: 'Canal and back', buildTemplate: buildEasyRide },
      { day: -12, time: '11:05:00', name: 'Reservoir climb', buildTemplate: buildHillRide },
      SHARED_RIDE,
    ],
  },
  bikeComputerB: {
    name: 'Cadenza',
    canSendSessions: true,
    rides: [{ day: -7, time: '11:20:00', name: 'Orchard lanes', buildTemplate: buildEasyRide }],
  },
  analysisSite: {
    name: 'Wattledger',
    canSendSessions: false,
    rides: [
      { day: -19, time: '11:15:00', name: 'Garage intervals', buildTemplate: buildTrainerRide },
      // The bike computer's ride again, from a clock that is 20 seconds off.
      { ...SHARED_RIDE, time: '11:00:20' },
    ],
  },
  racingPlatform: {
    name: 'Pixel Circuit',
    canSendSessions: false,
    rides: [
      { day: -21, time: '11:30:00', name: 'Virtual group ride', buildTemplate: buildTrainerRide },
    ],
    races: [{ day: -11, time: '12:10:00', script: 'strong' }],
    hasCalendar: true,
  },
};

function toInstant(linkedOn, { day, time }) {
  return `${addDays(getWeekStartDate(linkedOn), day)}T${time}Z`;
}

function listRaces(providerId, linkedOn) {
  return (FAKE_PLATFORMS[providerId].races ?? []).map((race) =>
    simulateRace({ script: race.script, start: toInstant(linkedOn, race), ftpW: FTP_W }),
  );
}

/**
 * @param {string} providerId
 * @param {string} linkedOn
 * @returns {ProviderActivity[]} Oldest first.
 */
export function listFakeRides(providerId, linkedOn) {
  const rides = FAKE_PLATFORMS[providerId].rides.map((ride) => {
    const { name, buildTemplate } = ride;
    const template = buildTemplate(createRandom(name));
    return simulateRide({ ...template, name, start: toInstant(linkedOn, ride), ftpW: FTP_W });
  });
  const races = listRaces(providerId, linkedOn).map(({ activity }) => activity);
  return [...rides, ...races].map((activity) => ({ ...activity, externalId: activity.start }));
}

/**
 * @param {string} providerId
 * @param {string} linkedOn
 * @returns {ProviderRaceResult[]}
 */
export function listFakeRaceResults(providerId, linkedOn) {
  return listRaces(providerId, linkedOn).map(({ activity, result }) => ({
    ...result,
    activityExternalId: activity.start,
  }));
}
