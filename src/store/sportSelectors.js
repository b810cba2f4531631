import { selectPlan } from './riderSlice';

/**
 * @param {object} state
 * @returns {import('@peakward/training').Sport} That of the plan; cycling without one.
 */
export const selectSport = (state) => selectPlan(state)?.settings.sport ?? 'cycle';
