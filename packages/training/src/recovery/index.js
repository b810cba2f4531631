export {
  keepPlausibleValues,
  RECOVERY_LIMITS,
  RECOVERY_MEASURE_NAMES,
  RECOVERY_MEASURES,
} from './measures.js';
export { suggestEasierDay } from './suggestEasierDay.js';
export { summarizeHealthSamples } from './summarizeHealthSamples.js';
export { summarizeRecovery } from './summarizeRecovery.js';
