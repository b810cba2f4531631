import { SECOND_MS } from '../time.js';
import { FileError } from './fileError.js';
import { decodeFit, SEMICIRCLES_PER_DEGREE } from './fit.js';
import { selectMainRecording } from './selectMainRecording.js';

/** @import { Recording } from './types.js' */

// A bike computer without sport profiles writes `generic`.
const SPORT_BY_FIT_SPORT = { cycling: 'cycle', eBiking: 'cycle', generic: 'cycle', running: 'run' };
const SPORT_BY_FIT_SUB_SPORT = { indoorCycling: 'cycle', spin: 'cycle', treadmill: 'run' };

/** The profile's `date_time.min`. A smaller timestamp counts from the device's power-on. */
const MIN_ABSOLUTE_TIME_S = Date.parse('1998-07-03T21:24:16Z') / SECOND_MS;

/**
 * @param {Buffer} buffer
 * @returns {Recording}
 */
export function readFitRecording(buffer) {
  const messages = decodeFit(buffer);
  const { fileIdMesgs, recordMesgs = [], sessionMesgs = [], eventMesgs = [] } = messages;
  if (fileIdMesgs?.[0]?.type !== 'activity') throw new FileError('notAnActivity');

  const points = recordMesgs.filter(({ timestamp }) => timestamp instanceof Date).map(readPoint);
  if (points.at(-1)?.timeS < MIN_ABSOLUTE_TIME_S) throw new FileError('damagedFile');
  // A device whose battery ran out writes no session.
  const sessions = sessionMesgs.length > 0 ? sessionMesgs : [messages.sportMesgs?.[0] ?? {}];
  const mainSession = selectMainRecording(sessions.map(readSession));
  const isInMain = ({ timeS }) =>
    timeS >= mainSession.startS && timeS <= mainSession.startS + mainSession.elapsedS;
  return {
    ...mainSession,
    name: messages.workoutMesgs?.[0]?.wktName ?? null,
    segments: [sessions.length > 1 ? points.filter(isInMain) : points],
    pauses: readPauses(eventMesgs),
  };
}

function readSession(session) {
  const { sport = 'generic', subSport } = session;
  return {
    sport: SPORT_BY_FIT_SUB_SPORT[subSport] ?? SPORT_BY_FIT_SPORT[sport] ?? 'other',
    startS: session.startTime ? convertToSeconds(session.startTime) : null,
    timerS: session.totalTimerTime,
    elapsedS: session.totalElapsedTime,
    distanceM: session.totalDistance,
    ascentM: session.totalAscent,
  };
}

function readPoint(record) {
  return {
    timeS: convertToSeconds(record.timestamp),
    latitude: convertToDegrees(record.positionLat),
    longitude: convertToDegrees(record.positionLong),
    distanceM: record.distance,
    altitudeM: record.enhancedAltitude,
    powerW: record.power,
    heartRateBpm: record.heartRate,
    cadenceRpm: record.cadence,
  };
}

function readPauses(events) {
  const pauses = [];
  let stopS = null;
  for (const { event, eventType, timestamp } of events) {
    if (event !== 'timer' || !timestamp) continue;
    if (String(eventType).startsWith('stop')) stopS ??= convertToSeconds(timestamp);
    if (eventType === 'start' && stopS !== null) {
      pauses.push({ startS: stopS, endS: convertToSeconds(timestamp) });
      stopS = null;
    }
  }
  return pauses;
}

function convertToSeconds(date) {
  return date / SECOND_MS;
}

function convertToDegrees(semicircles) {
  return semicircles === undefined ? null : semicircles / SEMICIRCLES_PER_DEGREE;
}
