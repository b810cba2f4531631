import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { NameHeading } from '../../components/NameHeading';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { markRace, selectIsAdaptationLocked } from '../../store';
import { MissingValuePrompt } from '../Athlete/MissingValuePrompt';
import { QueryFallback } from '../Loading/QueryFallback';
import { LockedRaces } from '../Races/LockedRaces';
import { describePastRace, getRaceTitle } from './analysisText';
import { FieldCard } from './FieldCard';
import { LessonsCard } from './LessonsCard';
import { RaceStats } from './RaceStats';
import { SprintCard } from './SprintCard';
import { SurgesCard } from './SurgesCard';
import { TankCard } from './TankCard';
import { TankChart } from './TankChart';
import { useIsRace } from './useIsRace';

const CARD_HEIGHTS = [56, 270, 240];
const TANK_HEIGHT = 130;

/**
 * One race: its energy tank, lessons, surges, sprint and place in the field.
 *
 * @param {{ navigation: object, route: { params: { activityId: string } } }} props
 */
export function RaceAnalysisScreen({ navigation, route }) {
  const { activityId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsAdaptationLocked);
  const query = api.endpoints.getRaceAnalysis.useQuery({ activityId }, { skip: isLocked });
  const analysis = query.currentData;
  const isRace = useIsRace(activityId);
  const header = <BackHeader title={t('races.analysis.title')} onBack={navigation.goBack} />;

  if (!analysis) {
    return (
      <Screen header={header}>
        {isLocked ? <LockedRaces /> : <QueryFallback query={query} heights={CARD_HEIGHTS} />}
      </Screen>
    );
  }

  const { race, tank, sprint, lessons } = analysis;
  return (
    <Screen header={header}>
      <Stack gap="xs">
        <NameHeading variant="title" name={getRaceTitle(race)} />
        <Text color="secondary">{describePastRace(race)}</Text>
      </Stack>
      {sprint ? (
        <HeroCard>
          <RaceStats analysis={analysis} />
          {tank ? <TankChart analysis={analysis} plotHeight={TANK_HEIGHT} /> : null}
        </HeroCard>
      ) : null}
      {sprint ? (
        <>
          <LessonsCard lessons={lessons} />
          <SurgesCard analysis={analysis} />
          {tank ? <TankCard tank={tank} /> : <MissingValuePrompt value="ftp" />}
          <SprintCard sprint={sprint} hasResult={race.placing !== null} />
        </>
      ) : (
        <Banner
          icon={ZapOff}
          title={t('races.analysis.noPowerTitle')}
          body={t('races.analysis.noPowerBody')}
        >
          <Button
            isCompact
            variant="raised"
            label={t('races.analysis.import')}
            onPress={() => navigation.navigate('Import')}
          />
        </Banner>
      )}
      <FieldCard analysis={analysis} />
      <Button
        isCompact
        variant="plain"
        label={t(isRace ? 'races.analysis.unmark' : 'races.analysis.keep')}
        onPress={() => dispatch(markRace(activityId, !isRace))}
      />
    </Screen>
  );
}
