import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Asks before an action that cannot be undone.
 *
 * @param {{ title: string, body: string, confirmLabel: string, onConfirm: () => void, onCancel: () => void }} props
 */
export function ConfirmSheet({ title, body, confirmLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      body={body}
      onClose={onCancel}
      footer={
        <>
          <Button fill variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button fill variant="danger" label={confirmLabel} onPress={onConfirm} />
        </>
      }
    />
  );
}
