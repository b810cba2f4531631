import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { selectRider } from '../../store';
import { FtpEstimateCard } from '../Progress/FtpEstimateCard';

/**
 * The outcome of an FTP test. The estimate applies only when the rider confirms it.
 *
 * @param {{ estimate: import('../../recording/analyzeRide').RideAnalysis['ftpEstimate'] }} props
 */
export function FtpTestResult({ estimate }) {
  const { t } = useTranslation();
  const { ftpW } = useSelector(selectRider);
  if (!estimate) {
    return (
      <Banner
        tone="caution"
        icon={Gauge}
        title={t('indoor.summary.ftpMissing')}
        body={t('indoor.summary.ftpMissingBody')}
      />
    );
  }
  if (estimate.ftpW !== ftpW) return <FtpEstimateCard estimate={estimate} />;
  return (
    <Banner
      tone="good"
      icon={Gauge}
      title={t('indoor.summary.ftpConfirmed', { ftpW })}
      body={t('indoor.summary.ftpConfirmedBody')}
    />
  );
}
