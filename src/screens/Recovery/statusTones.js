/** The badge tone of each daily status. */
export const TONE_BY_STATUS = {
  good: 'good',
  normal: 'accent',
  low: 'caution',
  calibrating: 'accent',
  incomplete: 'accent',
};
