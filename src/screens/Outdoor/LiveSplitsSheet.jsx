import { getSplitLengthM } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatDistance } from '../../format';
import { SplitsTable } from '../Activity/SplitsTable';
import { useRide, useRideValue } from '../Ride/RideContext';

/**
 * The splits so far. Recording goes on behind it.
 *
 * @param {{ onClose: () => void }} props
 */
export function LiveSplitsSheet({ onClose }) {
  const { t } = useTranslation();
  const { sport, units } = useRide().setup.outdoor;
  const splits = useRideValue((snapshot) => snapshot.splits);
  const distance = formatDistance(getSplitLengthM(sport, units), units);
  return (
    <Sheet
      title={t('outdoor.splits.title')}
      body={splits.length === 0 ? t('outdoor.splits.empty', { distance }) : undefined}
      onClose={onClose}
      footer={<Button fill variant="secondary" label={t('common.close')} onPress={onClose} />}
    >
      {splits.length > 0 ? <SplitsTable splits={splits} sport={sport} units={units} /> : null}
    </Sheet>
  );
}
