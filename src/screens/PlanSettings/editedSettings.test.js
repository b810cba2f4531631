import { buildRiderA } from '../../../packages/training/testing/riders';
import { toFormValues } from '../../forms/plan/planFormValues';
import { buildEditedSettings } from './editedSettings';

const settings = buildRiderA();
const initialValues = toFormValues(settings, { ftpW: 280, weightKg: 70 });

function editGoal(changes) {
  const values = { ...initialValues, goalEvent: { ...initialValues.goalEvent, ...changes } };
  return buildEditedSettings(settings, initialValues, values);
}

test("a rename keeps the plan's other settings, although the profile has a newer FTP", () => {
  expect(editGoal({ name: ' Spring Classic ' })).toEqual({
    ...settings,
    goalEvent: { ...settings.goalEvent, name: 'Spring Classic' },
  });
});

test("any other edit takes the profile's FTP", () => {
  expect(editGoal({ name: 'Spring Classic', date: '2027-06-06' })).toMatchObject({
    ftpW: 280,
    goalEvent: { name: 'Spring Classic', date: '2027-06-06' },
  });
});
