import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeApiError, mutateOnce } from '../../api';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay, toLocalDate, toLocalTime } from '../../format';
import { useTask } from '../../hooks/useTask';
import { linkProvider } from '../../store';
import { spacing } from '../../theme';

const ICON_BY_PROVIDER = {
  bikeComputerA: Gauge,
  bikeComputerB: Gauge,
  analysisSite: ChartLine,
  racingPlatform: Flag,
};

/**
 * One platform: its state, its last sync, and what the rider can do about it.
 *
 * @param {{ connection: import('../../api').Schemas['Connection'], onUnlink: () => void }} props
 */
export function ConnectionCard({ connection, onUnlink }) {
  const { provider, name, status, lastSyncAt, isSyncing, canSendSessions } = connection;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runTask, isBusy, error } = useTask();
  const startLink = () => runTask(() => dispatch(linkProvider(provider)));
  const startSync = () =>
    runTask(() => dispatch(mutateOnce('syncConnection', { provider })).unwrap());

  const lastSync =
    lastSyncAt &&
    t('connections.lastSync', {
      day: formatDay(toLocalDate(lastSyncAt)),
      time: toLocalTime(lastSyncAt),
    });
  const abilities = t(canSendSessions ? 'connections.importsAndSends' : 'connections.imports');
  const linkButton = (
    <Button
      isCompact
      variant="tinted"
      label={t('connections.link')}
      accessibilityLabel={t('connections.linkName', { name })}
      isBusy={isBusy}
      onPress={startLink}
    />
  );

  return (
    <Card isFlush role="group" aria-label={name}>
      <ListRow
        icon={ICON_BY_PROVIDER[provider]}
        title={name}
        subtitle={lastSync || abilities}
        accessory={
          status ? (
            <Badge
              tone={status === 'linked' ? 'good' : 'caution'}
              label={t(`connections.statuses.${status}`)}
            />
          ) : (
            linkButton
          )
        }
      />
      {status || error ? (
        <Stack gap="sm" style={styles.actions}>
          {status && status !== 'linked' ? (
            <Text variant="caption" color="caution">
              {t(`connections.problems.${status}`, { name })}
            </Text>
          ) : null}
          {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
          {status ? (
            <Row gap="sm" wrap>
              {status === 'expired' ? (
                <Button
                  fill
                  isCompact
                  variant="tinted"
                  label={t('connections.relink')}
                  isBusy={isBusy}
                  onPress={startLink}
                />
              ) : (
                <Button
                  fill
                  isCompact
                  variant="tinted"
                  icon={RefreshCw}
                  label={t(isSyncing ? 'connections.syncing' : 'connections.syncNow')}
                  isBusy={isBusy || isSyncing}
                  onPress={startSync}
                />
              )}
              <Button
                isCompact
                variant="secondary"
                label={t('connections.unlink')}
                onPress={onUnlink}
              />
            </Row>
          ) : null}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: spacing.md } });
