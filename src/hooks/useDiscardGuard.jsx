import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';

/**
 * Asks before the rider leaves a form with unsaved edits.
 *
 * @param {boolean} hasEdits
 * @returns {{ discardSheet: import('react').ReactNode, allowLeaving: () => void }} Render the sheet
 *   after the screen, and call `allowLeaving` before navigating away with the edits saved.
 */
export function useDiscardGuard(hasEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardSheet: blockedAction ? (
      <ConfirmSheet
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ) : null,
  };
}
