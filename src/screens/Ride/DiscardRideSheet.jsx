import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

/**
 * Asks before a recording is deleted.
 *
 * @param {{ onConfirm: () => void, onCancel: () => void }} props
 */
export function DiscardRideSheet({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('indoor.end.discardTitle')}
      body={t('indoor.end.discardBody')}
      confirmLabel={t('indoor.end.discard')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
