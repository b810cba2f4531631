import { formatClock, formatDistance, formatMeasure } from '../../format';
import { locatePin } from '../../games/pin';
import { scoreGuess } from '../../games/secretStage';
import { t } from '../../i18n';
import { formatRoadDistance, formatTenths } from '../Outdoor/metricText';

/**
 * @import { Units } from '../../format/units'
 * @import { Coordinate, GameRoute } from '../../games/routes/types'
 */

const CITY_RADIUS_M = 5000;

/**
 * @param {GameRoute} route
 * @returns {string} "Provence, France"
 */
export const describeLocation = ({ region, country }) => `${region}, ${country}`;

/**
 * @param {GameRoute} route
 * @param {Units} units
 * @returns {string} "21.0 km · 1,580 m up"
 */
export const describeSize = ({ distanceM, climbM }, units) =>
  t('games.route.size', {
    distance: formatRoadDistance(distanceM, units),
    ascent: formatMeasure(climbM, 'ascent', units),
  });

/**
 * @param {Coordinate} pin
 * @param {Units} units
 * @returns {string} "40 km north-east of Grenoble, France"
 */
export function describePin(pin, units) {
  const { city, distanceM, direction } = locatePin(pin);
  return t(distanceM <= CITY_RADIUS_M ? 'games.guess.inCity' : 'games.guess.nearCity', {
    city: city.name,
    country: city.country,
    distance: formatDistance(distanceM, units),
    direction: t(`games.guess.directions.${direction}`),
  });
}

/**
 * @param {number} riddenM
 * @param {GameRoute} route
 * @param {Units} units
 * @returns {string} "8.2 of 21.0 km"
 */
export const describeRiddenDistance = (riddenM, route, units) =>
  t('games.partOf', {
    part: formatTenths(riddenM, units),
    total: formatRoadDistance(route.distanceM, units),
  });

/**
 * @param {import('../../games/types').GameRun} run With a score.
 * @param {GameRoute} route
 * @param {Units} units
 * @returns {Record<string, string>} Its figures, by the key of their label below `games.result`.
 */
export function describeRun(run, route, units) {
  if (run.mode === 'secret') {
    const { distanceM } = scoreGuess(route, { latitude: run.guessLat, longitude: run.guessLon });
    return {
      missedBy: formatDistance(distanceM, units),
      clues: t('games.partOf', { part: run.clueCount, total: route.clues.length }),
    };
  }
  return {
    ...(run.finishS === null
      ? { ridden: describeRiddenDistance(run.distanceM, route, units) }
      : { finishTime: formatClock(run.finishS) }),
    answers: t('games.partOf', { part: run.correctCount, total: route.questions.length }),
  };
}
