import { preserveCourse } from '@peakward/training';
import { toSettings } from '../../forms/plan/planFormValues';

/** @typedef {import('../../forms/plan/planFormValues').PlanFormValues} PlanFormValues */

const renameGoal = (values, name) => ({ ...values, goalEvent: { ...values.goalEvent, name } });
const serializeWithoutName = (values) => JSON.stringify(toSettings(renameGoal(values, '')));

/**
 * @param {PlanFormValues} initialValues
 * @param {PlanFormValues} values
 * @returns {boolean} Whether the goal's name is the only edit.
 */
export function isRenameOnly(initialValues, values) {
  return (
    values.goalEvent.name.trim() !== initialValues.goalEvent.name &&
    serializeWithoutName(values) === serializeWithoutName(initialValues)
  );
}

/**
 * A rename leaves out the profile's newer FTP and weight, which would rebuild the plan and so need
 * a subscription.
 *
 * @param {import('@peakward/training').PlanSettings} settings The plan's.
 * @param {PlanFormValues} initialValues
 * @param {PlanFormValues} values
 * @returns {import('@peakward/training').PlanSettings}
 */
export function buildEditedSettings(settings, initialValues, values) {
  return isRenameOnly(initialValues, values)
    ? renameGoal(settings, values.goalEvent.name.trim())
    : preserveCourse(toSettings(values), settings);
}
