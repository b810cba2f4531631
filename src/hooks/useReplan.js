import { isPaidTrigger } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { applyTrigger, selectIsAdaptationLocked } from '../store';

/**
 * The one way that screens change the plan. A paid trigger from a free rider opens the paywall,
 * which applies the trigger once the trial has started.
 *
 * @param {{ closesScreen?: boolean }} [options] `closesScreen` leaves the calling screen or sheet.
 * @returns {(trigger: import('@peakward/training').Trigger) => void}
 */
export function useReplan({ closesScreen = false } = {}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsAdaptationLocked);

  return function replan(trigger) {
    if (isLocked && isPaidTrigger(trigger)) {
      const openScreen = closesScreen ? navigation.replace : navigation.navigate;
      openScreen('Paywall', { trigger });
      return;
    }
    if (closesScreen) navigation.goBack();
    dispatch(applyTrigger(trigger));
  };
}
