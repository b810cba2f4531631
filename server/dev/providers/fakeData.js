import { addDays, getWeekStartDate } from '@peakward/training';
import { createRandom } from '../rides/random.js';
import { buildEasyRide, buildHillRide, buildTrainerRide } from '../rides/rideTemplates.js';
import { simulateRide } from '../rides/simulateRide.js';

/** @import { ProviderActivity, ProviderEvent } from '../../src/providers/types.js' */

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
    events: [],
  },
  bikeComputerB: {
    name: 'Cadenza',
    canSendSessions: true,
    rides: [{ day: -7, time: '11:20:00', name: 'Orchard lanes', buildTemplate: buildEasyRide }],
    events: [],
  },
  analysisSite: {
    name: 'Wattledger',
    canSendSessions: false,
    rides: [
      { day: -19, time: '11:15:00', name: 'Garage intervals', buildTemplate: buildTrainerRide },
      // The bike computer's ride again, from a clock that is 20 seconds off.
      { ...SHARED_RIDE, time: '11:00:20' },
    ],
    events: [],
  },
  racingPlatform: {
    name: 'Pixel Circuit',
    canSendSessions: false,
    rides: [
      { day: -21, time: '11:30:00', name: 'Virtual group ride', buildTemplate: buildTrainerRide },
    ],
    events: [
      { day: 8, time: '18:30:00', name: 'Harbour Criterium', durationS: 2400 },
      { day: 10, time: '19:00:00', name: 'Summit Time Trial', durationS: 3000 },
      { day: 12, time: '09:00:00', name: 'Saturday Social', durationS: 5400 },
    ],
  },
};

function toInstant(linkedOn, { day, time }) {
  return `${addDays(getWeekStartDate(linkedOn), day)}T${time}Z`;
}

/**
 * @param {string} providerId
 * @param {string} linkedOn
 * @returns {ProviderActivity[]} Oldest first.
 */
export function listFakeRides(providerId, linkedOn) {
  return FAKE_PLATFORMS[providerId].rides.map((ride) => {
    const { name, buildTemplate } = ride;
    const start = toInstant(linkedOn, ride);
    const template = buildTemplate(createRandom(name));
    return { ...simulateRide({ ...template, name, start, ftpW: FTP_W }), externalId: start };
  });
}

/**
 * @param {string} providerId
 * @param {string} linkedOn
 * @returns {ProviderEvent[]}
 */
export function listFakeEvents(providerId, linkedOn) {
  return FAKE_PLATFORMS[providerId].events.map((event) => {
    const start = toInstant(linkedOn, event);
    return { externalId: start, name: event.name, start, durationS: event.durationS };
  });
}
