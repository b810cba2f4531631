import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../format';
import { selectRider, toastShown, updateProfile } from '../../store';

/**
 * An FTP estimated from a ride. It applies only when the rider confirms it.
 *
 * @param {{ estimate: { ftpW: number, bestPowerW: number, date: string } }} props
 */
export function FtpEstimateCard({ estimate }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { ftpW } = useSelector(selectRider);
  if (ftpW === estimate.ftpW) return null;

  function confirmEstimate() {
    dispatch(updateProfile({ ftpW: estimate.ftpW }));
    // A first FTP also recalculates the loads that were estimated without one.
    dispatch(toastShown(ftpW ? 'toast.ftpSaved' : 'toast.firstFtpSaved'));
  }

  const watts = t('common.watts', { value: estimate.ftpW });
  return (
    <Card>
      <Row gap="md">
        <Stack gap="xs" fill>
          <Text role="heading" variant="eyebrow" color="accent">
            {t('progress.estimate')}
          </Text>
          <Text variant="headline">{ftpW ? `${ftpW} → ${watts}` : watts}</Text>
          <Text variant="caption" color="secondary">
            {t('progress.estimateBasis', {
              powerW: Math.round(estimate.bestPowerW),
              day: formatShortDate(estimate.date),
            })}
          </Text>
        </Stack>
        <Button isCompact label={t('progress.useEstimate')} onPress={confirmEstimate} />
      </Row>
    </Card>
  );
}
