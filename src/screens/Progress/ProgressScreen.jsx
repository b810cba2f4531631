import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { Card } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import {
  refreshRiderState,
  selectFitnessDays,
  selectIsAdaptationLocked,
  selectSport,
  selectToday,
} from '../../store';
import { QueryFallback } from '../Loading/QueryFallback';
import { SyncStatus } from '../Today/SyncStatus';
import { FitnessCard } from './FitnessCard';
import { findTrend, PERIODS } from './fitnessPeriods';
import { FtpEstimateCard } from './FtpEstimateCard';
import { FtpHistoryCard } from './FtpHistoryCard';
import { HistoryFitnessCard } from './HistoryFitnessCard';
import { LockedProgress } from './LockedProgress';
import { PaceBanner } from './PaceBanner';
import { PowerCurveCard } from './PowerCurveCard';
import { RunnerCards } from './RunnerCards';
import { StrengthCard } from './StrengthCard';
import { WeeklyLoadCard } from './WeeklyLoadCard';

const CARD_HEIGHTS = [180, 220];

/**
 * Fitness, FTP or paces, strengths or predictions, and the way to past rides. A free rider sees
 * history and FTP or paces.
 *
 * @param {{ navigation: object }} props
 */
export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const isRunner = useSelector(selectSport) === 'run';
  const planDays = useSelector(selectFitnessDays);
  const [period, setPeriod] = useState('season');
  const ftpQuery = api.endpoints.getFtpHistory.useQuery(undefined, { skip: isRunner });
  const progressQuery = api.endpoints.getProgress.useQuery(undefined, { skip: isLocked });
  const progress = isLocked ? undefined : progressQuery.data;
  const ftpHistory = isRunner ? undefined : ftpQuery.data;
  const pendingQuery = [ftpQuery, progressQuery].find(
    (query) => !query.data && !query.isUninitialized,
  );

  return (
    <Screen
      isAboveTabBar
      onRefresh={() => dispatch(refreshRiderState())}
      header={
        <>
          <TabHeader
            eyebrow={t(
              isLocked ? 'progress.freeEyebrow' : `progress.trends.${findTrend(planDays, today)}`,
            )}
            title={t('progress.title')}
          >
            {isLocked ? null : (
              <Segmented
                label={t('progress.period')}
                options={PERIODS.map((value) => ({ value, label: t(`progress.periods.${value}`) }))}
                value={period}
                onChange={setPeriod}
              />
            )}
          </TabHeader>
          <SyncStatus />
        </>
      }
    >
      {isLocked ? null : (
        <FitnessCard period={period} planDays={planDays} pastDays={progress?.pastDays} />
      )}
      <HistoryFitnessCard />
      {isRunner ? <PaceBanner /> : null}
      {ftpHistory?.estimate ? <FtpEstimateCard estimate={ftpHistory.estimate} /> : null}
      <Card isFlush>
        <ListRow
          icon={History}
          title={t('rides.history')}
          subtitle={t('rides.historyHint')}
          onPress={() => navigation.navigate('History')}
        />
      </Card>
      {isRunner ? (
        <RunnerCards />
      ) : (
        <>
          {progress ? <StrengthCard strength={progress.strength} /> : null}
          {isLocked ? null : <WeeklyLoadCard />}
          {progress ? (
            <PowerCurveCard
              recentCurve={progress.recentCurve}
              allTimeCurve={progress.allTimeCurve}
            />
          ) : null}
          {ftpHistory ? <FtpHistoryCard entries={ftpHistory.entries} /> : null}
          {pendingQuery ? (
            <QueryFallback
              query={{ ...pendingQuery, refetch: () => dispatch(refreshRiderState()) }}
              heights={CARD_HEIGHTS}
            />
          ) : null}
        </>
      )}
      {isLocked ? <LockedProgress /> : null}
    </Screen>
  );
}
