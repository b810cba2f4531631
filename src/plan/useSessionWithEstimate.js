import { analyzeCourse, predictRaceS } from '@peakward/training';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { courseApi } from '../api/courseApi';
import { selectIsAdaptationLocked, selectPlan, selectUser } from '../store';
import { isOpenSession } from './sessionStatus';

function estimateRun({ distanceM }, { thresholdPaceSPerKm }) {
  return thresholdPaceSPerKm && { durationS: predictRaceS(distanceM, thresholdPaceSPerKm) };
}

function estimateRide({ type }, { ftpW, weightKg }, course) {
  const finish = course && analyzeCourse(course, { ftpW, weightKg, goalType: type }).finish;
  return (
    finish && {
      durationS: finish.estimateS,
      targetPctFtp: Math.round((finish.powerW / ftpW) * 100),
    }
  );
}

function applyEstimate(session, { durationS, targetPctFtp = session.workout.targetPctFtp }) {
  return {
    ...session,
    durationS,
    workout: { ...session.workout, targetPctFtp },
    intervals: [{ ...session.intervals[0], durationS, targetPctFtp }],
  };
}

/**
 * The plan keeps the estimate that it was built with, but the course, the briefing and the race
 * predictions follow the present FTP, weight and pace.
 *
 * @param {import('@peakward/training').Session} session
 * @returns {import('@peakward/training').Session} For display: the open goal event with the present
 *   estimate, if there is one. Any other `session` is returned unchanged.
 */
export function useSessionWithEstimate(session) {
  const user = useSelector(selectUser);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const { sport, goalEvent } = useSelector(selectPlan).settings;
  const isOpenGoal = session.role === 'goalEvent' && isOpenSession(session);
  const { courseId } = goalEvent;
  const { currentData: course } = courseApi.endpoints.getCourse.useQuery(
    { courseId },
    { skip: !isOpenGoal || !courseId || sport === 'run' || isLocked },
  );

  return useMemo(() => {
    if (!isOpenGoal) return session;
    const estimate =
      sport === 'run' ? estimateRun(goalEvent, user) : estimateRide(goalEvent, user, course);
    return estimate ? applyEstimate(session, estimate) : session;
  }, [session, isOpenGoal, sport, goalEvent, user, course]);
}
