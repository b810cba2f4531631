import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { markRace, selectIsAdaptationLocked } from '../../store';
import { useIsRace } from './useIsRace';

/**
 * Leads from a ride that was a race to its analysis.
 *
 * @param {{ activityId: string }} props
 */
export function RaceAnalysisLink({ activityId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsRace(activityId)) return null;
  return (
    <Card isFlush>
      <ListRow
        icon={Flag}
        title={t('races.analysis.title')}
        subtitle={t('races.analysis.linkHint')}
        onPress={() => navigation.navigate('RaceAnalysis', { activityId })}
      />
    </Card>
  );
}

/**
 * Marks a ride as a race and opens its analysis or, for a free rider, the paywall.
 *
 * @param {{ activityId: string }} props
 */
export function MarkRaceButton({ activityId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsAdaptationLocked);
  if (useIsRace(activityId)) return null;

  function openAnalysis() {
    const nextRoute = { name: 'RaceAnalysis', params: { activityId } };
    if (isLocked) {
      navigation.navigate('Paywall', { feature: 'races', nextRoute });
      return;
    }
    dispatch(markRace(activityId, true));
    navigation.navigate(nextRoute.name, nextRoute.params);
  }

  return (
    <Button variant="raised" icon={Flag} label={t('races.analysis.mark')} onPress={openAnalysis} />
  );
}
