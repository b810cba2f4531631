import { summarizeRaceRoom } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { selectPlan, selectPlanContext } from '../../store';

/**
 * The frequency guide for the week of `date`.
 *
 * @type {(state: object, date: string) => import('./raceText').RaceRoom}
 */
export const selectRaceRoom = createSelector(
  [selectPlan, selectPlanContext, (_state, date) => date],
  summarizeRaceRoom,
);
