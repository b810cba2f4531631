import { useTranslation } from 'react-i18next';
import { api, describeApiError } from '../../api';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';

/**
 * Stays open until the platform is unlinked, so that a failure shows where the rider tapped.
 *
 * @param {{ connection: { provider: string, name: string }, onClose: () => void }} props
 */
export function UnlinkSheet({ connection: { provider, name }, onClose }) {
  const { t } = useTranslation();
  const [deleteConnection, { isLoading, error }] = api.endpoints.deleteConnection.useMutation();

  async function confirmUnlink() {
    const result = await deleteConnection({ provider });
    if (!result.error) onClose();
  }

  return (
    <ConfirmSheet
      title={t('connections.unlinkTitle', { name })}
      body={t('connections.unlinkBody')}
      confirmLabel={t('connections.unlink')}
      isBusy={isLoading}
      onConfirm={confirmUnlink}
      onCancel={onClose}
    >
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
    </ConfirmSheet>
  );
}
