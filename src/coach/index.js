export { describeExplanation } from './explanations';
export { describeReason } from './reasons';
export { describeRefusal, describeRefusalBriefly } from './refusals';
export {
  describeEffort,
  describeWorkout,
  getActivityName,
  getKindLabel,
  getSessionHeadline,
  getSessionTitle,
} from './sessions';
export { describeSettingsError } from './settingsErrors';
export { describeWarning } from './warnings';
