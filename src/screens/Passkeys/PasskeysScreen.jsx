import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api, describeApiError, mutateOnce } from '../../api';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { List, ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { formatFullDate, toLocalDate } from '../../format';
import { useHasPasskeys } from '../../hooks/useHasPasskeys';
import { useTask } from '../../hooks/useTask';
import { addPasskey } from '../../store';
import { QueryFallback } from '../Loading/QueryFallback';

/**
 * Lists, adds and removes passkeys.
 *
 * @param {{ navigation: object }} props
 */
export function PasskeysScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canAdd = useHasPasskeys();
  const query = api.endpoints.listPasskeys.useQuery();
  const passkeys = query.data?.passkeys;
  const { runTask, isBusy, error } = useTask();
  const [passkeyId, setPasskeyId] = useState(null);

  function removePasskey() {
    setPasskeyId(null);
    runTask(() => dispatch(mutateOnce('deletePasskey', { passkeyId })).unwrap());
  }

  const footer = (
    <>
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      {canAdd ? (
        <Button
          icon={Plus}
          label={t('passkeys.add')}
          isBusy={isBusy}
          onPress={() => runTask(() => dispatch(addPasskey()))}
        />
      ) : null}
    </>
  );

  return (
    <>
      <Screen
        header={<BackHeader title={t('passkeys.title')} onBack={navigation.goBack} />}
        footer={passkeys ? footer : null}
      >
        <Headline titleKey="passkeys.headline" body={canAdd ? t('passkeys.body') : undefined} />
        {passkeys ? null : <QueryFallback query={query} />}
        {passkeys?.length === 0 ? (
          <MessageState
            icon={KeyRound}
            title={t(canAdd ? 'passkeys.emptyTitle' : 'passkeys.unavailableTitle')}
            body={t(canAdd ? 'passkeys.emptyBody' : 'passkeys.unavailableBody')}
          />
        ) : null}
        {passkeys?.length > 0 ? (
          <Card isFlush>
            <List>
              {passkeys.map((passkey) => (
                <PasskeyRow
                  key={passkey.id}
                  passkey={passkey}
                  onRemove={() => setPasskeyId(passkey.id)}
                />
              ))}
            </List>
          </Card>
        ) : null}
      </Screen>
      {passkeyId ? (
        <ConfirmSheet
          title={t('passkeys.removeTitle')}
          body={t('passkeys.removeBody')}
          confirmLabel={t('passkeys.confirmRemove')}
          onConfirm={removePasskey}
          onCancel={() => setPasskeyId(null)}
        />
      ) : null}
    </>
  );
}

function PasskeyRow({ passkey: { platform, createdAt, lastUsedAt }, onRemove }) {
  const { t } = useTranslation();
  const day = formatFullDate(toLocalDate(lastUsedAt ?? createdAt));
  return (
    <ListRow
      icon={KeyRound}
      title={t(`passkeys.platforms.${platform}`)}
      subtitle={t(lastUsedAt ? 'passkeys.lastUsed' : 'passkeys.created', { day })}
      accessory={
        <IconButton icon={Trash} variant="danger" label={t('passkeys.remove')} onPress={onRemove} />
      }
    />
  );
}
