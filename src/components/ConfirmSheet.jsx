import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Asks before an action that cannot be undone.
 *
 * @param {{ title: string, body: string, confirmLabel: string, isBusy?: boolean, onConfirm: () => void, onCancel: () => void, children?: import('react').ReactNode }} props
 */
export function ConfirmSheet({ title, body, confirmLabel, isBusy, onConfirm, onCancel, children }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      body={body}
      onClose={onCancel}
      footer={
        <>
          <Button fill variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button fill variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
