/** The paces that a runner is shown, in percent of threshold speed, as the workouts use them. */
export const PCT_BY_TRAINING_PACE = { easy: 80, steady: 90, threshold: 100, interval: 108 };
