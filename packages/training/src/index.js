export { LIMITS, TRIAL_DAY_COUNT } from './limits.js';
