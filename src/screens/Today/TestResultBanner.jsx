import { RULES_BY_SPORT } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { selectRider } from '../../store';

const ROUTE_NAME_BY_SPORT = { cycle: 'Numbers', run: 'Pace' };

/** Asks for the result of a finished test, until the FTP or the threshold pace is set. */
export function TestResultBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  if (rider[RULES_BY_SPORT[rider.sport].thresholdField]) return null;
  return (
    <Banner icon={Gauge} title={t('today.ftpTitle')} body={t('today.ftpBody')}>
      <Button
        isCompact
        variant="raised"
        label={t('today.ftpAction')}
        onPress={() => navigation.navigate(ROUTE_NAME_BY_SPORT[rider.sport])}
      />
    </Banner>
  );
}
