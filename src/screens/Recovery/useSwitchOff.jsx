import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { disableRecovery } from '../../store';
import { SwitchCard } from './SwitchCard';

/**
 * The switch in its on position, and the question before it deletes everything.
 *
 * @returns {{ switchCard: import('react').ReactNode, switchOffSheet: import('react').ReactNode }}
 *   The sheet goes after the screen.
 */
export function useSwitchOff() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSwitchOff() {
    setIsConfirming(false);
    dispatch(disableRecovery());
  }

  return {
    switchCard: (
      <SwitchCard isOn hint={t('recovery.switch.hintOn')} onToggle={() => setIsConfirming(true)} />
    ),
    switchOffSheet: isConfirming ? (
      <ConfirmSheet
        title={t('recovery.switch.confirmTitle')}
        body={t('recovery.switch.confirmBody')}
        confirmLabel={t('recovery.switch.confirm')}
        onConfirm={confirmSwitchOff}
        onCancel={() => setIsConfirming(false)}
      />
    ) : null,
  };
}
