import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../platform/services';
import {
  connectHealthStore,
  disconnectHealthStore,
  selectHasHealthOptIn,
  selectHealthRead,
  selectIsOnline,
} from '../../store';
import { spacing } from '../../theme';

function findProblem({ status, hasOptIn, isOnline }) {
  if (status === 'unavailable') return status;
  if (!hasOptIn) return null;
  if (!isOnline) return 'offline';
  return status === 'empty' || status === 'failed' ? status : null;
}

/**
 * This phone's opt-in to one use of its health store, and how the last read went.
 *
 * @param {{ scope: import('../../platform/healthStoreTypes').HealthScope }} props
 */
export function HealthStoreCard({ scope }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { healthStore } = useServices();
  const hasOptIn = useSelector((state) => selectHasHealthOptIn(state, scope));
  const { status } = useSelector((state) => selectHealthRead(state, scope));
  const isOnline = useSelector(selectIsOnline);
  const { runTask, isBusy } = useTask();
  const startConnect = () => runTask(() => dispatch(connectHealthStore(scope)));

  const name = t(`healthStore.names.${healthStore.id}`);
  const problem = findProblem({ status, hasOptIn, isOnline });
  const connectButton = (
    <Button
      isCompact
      variant="tinted"
      label={t('healthStore.connect')}
      accessibilityLabel={t('healthStore.connectName', { name })}
      isBusy={isBusy}
      onPress={startConnect}
    />
  );

  return (
    <Card isFlush role="group" aria-label={name}>
      <ListRow
        icon={Heart}
        title={name}
        subtitle={t(`healthStore.hints.${scope}`)}
        accessory={hasOptIn ? <Badge tone="good" label={t('healthStore.on')} /> : connectButton}
      />
      {hasOptIn || problem ? (
        <Stack gap="sm" style={styles.actions}>
          {problem ? (
            <Text variant="caption" color="caution">
              {t(`healthStore.problems.${problem}`, { name, context: scope })}
            </Text>
          ) : null}
          {hasOptIn ? (
            <Row gap="sm" wrap>
              <Button
                fill
                isCompact
                variant="tinted"
                icon={RefreshCw}
                label={t('healthStore.readNow')}
                isBusy={isBusy || status === 'reading'}
                isDisabled={!isOnline}
                onPress={startConnect}
              />
              <Button
                isCompact
                variant="secondary"
                label={t('healthStore.disconnect')}
                onPress={() => dispatch(disconnectHealthStore(scope))}
              />
            </Row>
          ) : null}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: spacing.md } });
