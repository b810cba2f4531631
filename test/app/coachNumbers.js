import { addDays, calculateTargetPace, getHeartRateTarget, isLocalDate } from '@peakward/training';

/*
 * Decides whether a number in a text comes from a message's facts. It uses none of the app's
 * formatters: it writes out each way in which a fact may read, with the unit that its name gives.
 */

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const LENGTH_UNITS = {
  metric: { long: ['km', 1000], short: ['m', 1] },
  imperial: { long: ['mi', 1609.344], short: ['ft', 0.3048] },
};
const CHART_SERIES = ['intervals', 'altitudesM', 'history'];

const UNITS = ['h', 'min', 's', 'W', 'km', 'mi', 'm', 'ft', 'g', 'bpm', '/km', '/mi', ...MONTHS];
const FIGURE = new RegExp(`[+−]?\\d+(?:[.:]\\d+)?(?:%| (?:${UNITS.join('|')})\\b)?`, 'g');

const toSexagesimal = (count) => `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
const readDate = (date) => `${Number(date.slice(8))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;

function readDuration(durationS) {
  const minuteCount = Math.round(durationS / 60);
  const hours = toSexagesimal(minuteCount);
  return [
    `${Math.round(durationS)} s`,
    `${Math.max(1, minuteCount)} min`,
    `${minuteCount} min`,
    `${hours} h`,
    hours,
  ];
}

function readLength(lengthM, units) {
  const { long, short } = LENGTH_UNITS[units];
  const values = [0, 1].map((digitCount) => Number((lengthM / long[1]).toFixed(digitCount)));
  return [
    ...values.map((value) => `${value} ${long[0]}`),
    `${Math.round(lengthM / short[1])} ${short[0]}`,
  ];
}

function readTarget(pct, { ftpW, thresholdHr, thresholdPaceSPerKm, units }) {
  const readings = [`${Math.round(pct)}%`];
  if (ftpW) readings.push(`${Math.round((pct * ftpW) / 100)} W`);
  if (thresholdPaceSPerKm) {
    const [unit, unitM] = LENGTH_UNITS[units].long;
    const paceS = (calculateTargetPace(pct, thresholdPaceSPerKm) * unitM) / 1000;
    readings.push(`${toSexagesimal(Math.round(paceS))} /${unit}`);
  }
  if (thresholdHr) {
    const { minBpm, maxBpm } = getHeartRateTarget(pct, { thresholdHr });
    readings.push(`${minBpm} bpm`, `${maxBpm} bpm`);
  }
  return readings;
}

function readNumber(name, value, rider) {
  const rounded = Math.round(value);
  if (name === 'repetitionS') return [...readDuration(value), String(value / 60)];
  if (/[a-z]S$/.test(name)) return readDuration(value);
  if (/[a-z]M$/.test(name)) return readLength(value, rider.units);
  if (/[a-z]W$/.test(name)) return [`${rounded} W`];
  if (/PctFtp$/.test(name)) return readTarget(value, rider);
  if (/Pct$/.test(name)) return [`${rounded}%`, `${value.toFixed(1)}%`];
  if (/[cC]arbsG/.test(name)) return [`${rounded} g`];
  if (/^form|Form$|^min$|^max$/.test(name)) {
    return [`${['−', '', '+'][Math.sign(rounded) + 1]}${Math.abs(rounded)}`];
  }
  if (/^step$|Step$|Index$/.test(name)) return [String(value + 1)];
  return name === 'hoursPerWeek' ? [String(value), `${value} h`] : [String(rounded)];
}

function listReadings(facts, rider) {
  const { weekStartDate, nextWeekStartDate, startDate, dayCount } = facts;
  const rangeEndDates = [
    ...[weekStartDate, nextWeekStartDate].map((date) => date && addDays(date, 6)),
    startDate && dayCount && addDays(startDate, dayCount - 1),
  ];
  return Object.entries({ ...facts, rangeEndDates })
    .filter(([name]) => !CHART_SERIES.includes(name))
    .flatMap(([name, values]) =>
      [values].flat().flatMap((value) => {
        if (typeof value === 'number') return readNumber(name, value, rider);
        if (isLocalDate(value)) return [readDate(value)];
        if (name === 'name') return value?.match(FIGURE) ?? [];
        return value && typeof value === 'object' ? listReadings(value, rider) : [];
      }),
    );
}

/**
 * @param {string} text
 * @returns {string[]} Its numbers, each with its unit: "8–14 Mar" gives "8 Mar" and "14 Mar".
 */
export function listFigures(text) {
  const normalized = text
    .replaceAll('VO2', '')
    .replace(/(\d),(\d{3})/g, '$1$2')
    .replace(/(\d+)–(\d+) (\w+)/g, '$1 $3 $2 $3');
  return normalized.match(FIGURE) ?? [];
}

/**
 * @param {string} text
 * @param {object} facts Of a message.
 * @param {'metric' | 'imperial'} units
 * @returns {string[]} The figures of `text` that no fact of the same unit accounts for.
 */
export function findUnfoundedFigures(text, facts, units) {
  const readings = new Set(listReadings(facts, { units, ...facts.thresholds }));
  return listFigures(text).filter((figure) => !readings.has(figure));
}
