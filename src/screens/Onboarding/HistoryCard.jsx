import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatDuration, formatNumber } from '../../format';
import { useTrainingHistory } from './useTrainingHistory';

/** Offers the import for the first plan in a sport, and shows what the imported rides say. */
export function HistoryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNewSport, history, ftpEstimateW } = useTrainingHistory(useWatch({ name: 'sport' }));
  if (!isNewSport) return null;

  const summary =
    history &&
    t('onboarding.historyBody', {
      fitness: formatNumber(history.startFitness),
      longest: formatDuration(history.longestSessionS),
    });
  const estimate = ftpEstimateW && t('onboarding.historyFtp', { ftpW: ftpEstimateW });
  return (
    <Card isFlush>
      <ListRow
        icon={FileUp}
        title={
          history
            ? t('onboarding.historyTitle', { count: history.rideCount })
            : t('onboarding.importTitle')
        }
        subtitle={
          history ? [summary, estimate].filter(Boolean).join(' ') : t('onboarding.importBody')
        }
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}
