import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatList } from '../../format';
import { useTask } from '../../hooks/useTask';
import { selectPendingCommands, selectRefusedRides, signOut } from '../../store';

/**
 * Asks before signing out, and names what has not reached the account yet.
 *
 * @param {{ navigation: object }} props
 */
export function SignOutSheet({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runTask, isBusy } = useTask();
  const commands = useSelector(selectPendingCommands);
  const refusedCount = useSelector(selectRefusedRides).length;
  const queuedCount = commands.filter(({ operationId }) => operationId === 'saveActivity').length;
  const unsyncedItems = [
    { key: 'signOut.activities', count: queuedCount + refusedCount },
    { key: 'signOut.changes', count: commands.length - queuedCount },
  ]
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(key, { count }));

  return (
    <Sheet
      title={t('signOut.title')}
      body={
        unsyncedItems.length > 0
          ? t('signOut.unsynced', { items: formatList(unsyncedItems) })
          : t('signOut.body')
      }
      onClose={navigation.goBack}
      footer={
        <>
          <Button fill variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button
            fill
            variant="danger"
            label={t('signOut.action')}
            isBusy={isBusy}
            onPress={() => runTask(() => dispatch(signOut()))}
          />
        </>
      }
    />
  );
}
