import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { TextCard } from '../../components/TextCard';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../platform/services';
import { deleteAccount, selectUser } from '../../store';
import { ExportRow } from './ExportRow';

/**
 * Says what deleting the account erases and what it does not, and offers the export first.
 *
 * @param {{ navigation: object }} props
 */
export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { browser } = useServices();
  const { email, subscription, willSubscriptionRenew } = useSelector(selectUser);
  const { runTask, isBusy, error } = useTask();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    runTask(() => dispatch(deleteAccount()));
  }

  return (
    <>
      <Screen
        header={<BackHeader title={t('deletion.title')} onBack={navigation.goBack} />}
        footer={
          <>
            {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
            <Button
              variant="danger"
              label={t('deletion.action')}
              isBusy={isBusy}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      >
        <Headline titleKey="deletion.headline" body={t('deletion.body', { email })} />
        {subscription === 'active' || willSubscriptionRenew ? (
          <Banner
            tone="caution"
            icon={CircleAlert}
            title={t('deletion.subscriptionTitle')}
            body={t('deletion.subscriptionBody')}
          >
            <Button
              isCompact
              variant="raised"
              label={t('subscription.manage')}
              onPress={browser.openStoreSubscriptions}
            />
          </Banner>
        ) : null}
        <TextCard title={t('deletion.erasedTitle')} body={t('deletion.erasedBody')} />
        <Card isFlush>
          <ExportRow />
        </Card>
      </Screen>
      {isConfirming ? (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          body={t('deletion.confirmBody')}
          confirmLabel={t('deletion.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
