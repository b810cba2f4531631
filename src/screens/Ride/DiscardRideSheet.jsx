import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSportTranslation } from '../../hooks/useSportTranslation';

/**
 * Asks before a recording is deleted.
 *
 * @param {{ sport?: string, onConfirm: () => void, onCancel: () => void }} props
 */
export function DiscardRideSheet({ sport, onConfirm, onCancel }) {
  const { t } = useSportTranslation(sport);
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
