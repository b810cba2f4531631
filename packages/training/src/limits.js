/** Inclusive input ranges. Forms, request schemas and the engine all read them from here. */
export const LIMITS = {
  nameLength: { min: 1, max: 80 },
  goalLeadDays: { min: 1, max: 364 },
  goalDistanceM: { min: 5_000, max: 1_500_000 },
  goalAscentM: { min: 0, max: 30_000 },
  goalDurationS: { min: 600, max: 360_000 },
  hoursPerWeek: { min: 1, max: 30 },
  ftpW: { min: 50, max: 600 },
  weightKg: { min: 30, max: 250 },
  startFitness: { min: 0, max: 250 },
  longestSessionS: { min: 0, max: 172_800 },
  dayLimitS: { min: 1_200, max: 86_400 },
  sessionDurationS: { min: 1_200, max: 21_600 },
  raceDurationS: { min: 300, max: 21_600 },
  illnessDayCount: { min: 0, max: 60 },
  timeOffDayCount: { min: 0, max: 90 },
  activityDurationS: { min: 60, max: 172_800 },
  activityDistanceM: { min: 0, max: 2_000_000 },
  activityPowerW: { min: 1, max: 1_000 },
  activityAscentM: { min: 0, max: 30_000 },
  activityFileBytes: { min: 1, max: 25_000_000 },
  archiveBytes: { min: 1, max: 100_000_000 },
  archiveUnpackedBytes: { min: 1, max: 1_000_000_000 },
  archiveFileCount: { min: 1, max: 5_000 },
  restingHr: { min: 25, max: 110 },
  maxHr: { min: 120, max: 230 },
  thresholdHr: { min: 100, max: 210 },
  thresholdPaceSPerKm: { min: 150, max: 720 },
  signInCodeLength: { min: 6, max: 6 },
};

/** Length of the free trial. */
export const TRIAL_DAY_COUNT = 14;
