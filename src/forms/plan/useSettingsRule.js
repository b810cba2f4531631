import { findSettingsErrors } from '@peakward/training';
import { useSelector } from 'react-redux';
import { describeSettingsError } from '../../coach';
import { selectRider } from '../../store';
import { toSettings } from './planFormValues';

/**
 * @param {string} name A field of the plan's settings.
 * @returns {{ validate: Function }} Form rules that ask the engine whether that field is valid.
 */
export function useSettingsRule(name) {
  const rider = useSelector(selectRider);
  return {
    validate(_value, values) {
      const error = findSettingsErrors(toSettings(values), rider.today).find(
        ({ field }) => field === name,
      );
      return error ? describeSettingsError(error, rider) : true;
    },
  };
}
