import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { SessionCard } from '../../components/SessionCard';
import { useSessionWithEstimate } from '../../plan/useSessionWithEstimate';
import { selectPlan, selectSessionById, selectTargetMetric } from '../../store';
import { GpsCard, NoLocationBanner } from './GpsCard';
import { OptionsCard } from './OptionsCard';
import { useGpsPreview } from './useGpsPreview';

const ICON_BY_SPORT = { run: Footprints, cycle: Bike };

/**
 * GPS, sensors and options before a run or an outdoor ride. Without `sessionId` it is a free one,
 * of either sport.
 *
 * @param {{ navigation: object, route: { params?: { sessionId?: string } } }} props
 */
export function OutdoorSetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const session = useSelector((state) => selectSessionById(state, route.params?.sessionId));
  const estimatedSession = useSessionWithEstimate(session);
  const planSport = useSelector(selectPlan).settings.sport;
  const [sport, setSport] = useState(planSport);
  const targetMetric = useSelector((state) => selectTargetMetric(state, sport));
  const { signal, reading } = useGpsPreview(planSport);
  const hasNoAccess = signal === 'denied' || signal === 'off';
  const startRecording = (hasGps) =>
    navigation.replace('Outdoor', { sessionId: session?.id, outdoor: { sport, hasGps } });

  const footer = hasNoAccess ? (
    <Button
      icon={Timer}
      label={t(`outdoor.setup.startTimed.${sport}`)}
      onPress={() => startRecording(false)}
    />
  ) : (
    <>
      <Button
        icon={Play}
        label={t(`outdoor.setup.start.${sport}`)}
        isDisabled={signal === 'unknown'}
        onPress={() => startRecording(true)}
      />
      <Button
        isCompact
        variant="plain"
        label={t('outdoor.setup.startWithoutGps')}
        onPress={() => startRecording(false)}
      />
    </>
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t(`outdoor.title.${session ? sport : 'free'}`)}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <Headline
        titleKey={`outdoor.setup.headline.${sport}`}
        body={session ? t(`outdoor.setup.guidance.${targetMetric ?? sport}`) : undefined}
      />
      {session ? (
        <SessionCard session={estimatedSession} />
      ) : (
        <ChoiceGroup
          label={t('outdoor.setup.sport')}
          options={Object.entries(ICON_BY_SPORT).map(([value, icon]) => ({
            value,
            icon,
            label: t(`outdoor.setup.sports.${value}`),
          }))}
          value={sport}
          onChange={setSport}
        />
      )}
      {hasNoAccess ? (
        <NoLocationBanner signal={signal} sport={sport} />
      ) : (
        <GpsCard signal={signal} position={reading?.position ?? null} />
      )}
      <OptionsCard sport={sport} hasGps={!hasNoAccess} />
    </Screen>
  );
}
