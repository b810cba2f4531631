/** The steps and first values of the plan form's controls. A run is shorter than a ride. */
export const STEPS_BY_SPORT = {
  cycle: {
    hoursStep: 1,
    longestSession: { stepS: 1800, maxS: 12 * 3600 },
    firstDayLimitS: { weekday: 5400, weekend: 14_400 },
  },
  run: {
    hoursStep: 0.5,
    longestSession: { stepS: 600, maxS: 4 * 3600 },
    firstDayLimitS: { weekday: 3600, weekend: 9000 },
  },
};
