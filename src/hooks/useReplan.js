import { isPaidTrigger } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { applyTrigger, selectIsAdaptationLocked, selectPlan } from '../store';

/**
 * The one way that screens change the plan. A paid trigger from a free rider opens the paywall,
 * which applies the trigger once the trial has started.
 *
 * @param {{ closes?: 'sheet' | 'form' }} [options] What the caller is, if it should close. A form
 *   stays behind the paywall, so that declining the trial keeps what the rider entered.
 * @returns {(trigger: import('@peakward/training').Trigger) => void}
 */
export function useReplan({ closes } = {}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsAdaptationLocked);
  const plan = useSelector(selectPlan);

  return function requestReplan(trigger) {
    if (isLocked && isPaidTrigger(trigger, plan)) {
      const openScreen = closes === 'sheet' ? navigation.replace : navigation.navigate;
      openScreen('Paywall', { trigger, closesOpener: closes === 'form' });
      return;
    }
    if (closes) navigation.goBack();
    dispatch(applyTrigger(trigger));
  };
}
