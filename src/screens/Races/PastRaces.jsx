import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { Card, HeroCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectIsOnline } from '../../store';
import { QueryFallback } from '../Loading/QueryFallback';
import { describePastRace, getRaceTitle } from '../RaceAnalysis/analysisText';
import { RaceStats } from '../RaceAnalysis/RaceStats';
import { TankChart } from '../RaceAnalysis/TankChart';
import { ShortList } from './ShortList';

const CARD_HEIGHTS = [250];
const INITIAL_RACE_COUNT = 3;
const TANK_HEIGHT = 84;

/** The last race in brief, and the way to the analysis of every race. */
export function PastRaces() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const listQuery = api.endpoints.listRaces.useQuery();
  const [lastRace, ...earlierRaces] = listQuery.data?.races ?? [];
  const analysisQuery = api.endpoints.getRaceAnalysis.useQuery(
    { activityId: lastRace?.activityId },
    { skip: !lastRace },
  );
  const openAnalysis = ({ activityId }) => navigation.navigate('RaceAnalysis', { activityId });
  // Offline, the calendar above already says so.
  const renderFallback = (query) =>
    isOnline ? <QueryFallback query={query} heights={CARD_HEIGHTS} /> : null;

  if (!listQuery.data) return renderFallback(listQuery);
  if (!lastRace) {
    return (
      <Card isFlush>
        <ListRow
          icon={Trophy}
          title={t('races.analysis.emptyTitle')}
          subtitle={t('races.analysis.emptyBody')}
          onPress={() => navigation.navigate('History')}
        />
      </Card>
    );
  }
  return (
    <>
      {analysisQuery.currentData ? (
        <LastRaceCard analysis={analysisQuery.currentData} onOpen={() => openAnalysis(lastRace)} />
      ) : (
        renderFallback(analysisQuery)
      )}
      {earlierRaces.length > 0 ? (
        <SectionCard eyebrow={t('races.analysis.earlier')}>
          <Stack>
            <ShortList
              items={earlierRaces}
              initialCount={INITIAL_RACE_COUNT}
              renderItem={(race) => (
                <ListRow
                  key={race.activityId}
                  title={getRaceTitle(race)}
                  subtitle={describePastRace(race)}
                  onPress={() => openAnalysis(race)}
                />
              )}
            />
          </Stack>
        </SectionCard>
      ) : null}
    </>
  );
}

function LastRaceCard({ analysis, onOpen }) {
  const { t } = useTranslation();
  const { race, tank } = analysis;
  return (
    <HeroCard>
      <Touchable onPress={onOpen}>
        <Row gap="sm">
          <Stack gap="xs" fill>
            <Text variant="eyebrow" color="secondary">
              {t(tank ? 'races.analysis.lastRace' : 'races.analysis.lastRacePlain')}
            </Text>
            <Text variant="heading">{getRaceTitle(race)}</Text>
          </Stack>
          <Icon glyph={ChevronRight} color="secondary" />
        </Row>
      </Touchable>
      {tank ? <TankChart analysis={analysis} plotHeight={TANK_HEIGHT} /> : null}
      <RaceStats analysis={analysis} />
    </HeroCard>
  );
}
