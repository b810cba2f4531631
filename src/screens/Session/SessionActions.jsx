import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { isAdjustableSession, isOpenSession } from '../../plan/sessionStatus';
import { selectSport, selectToday } from '../../store';
import { ExportButton, SendRow } from './DeliveryActions';

const SECONDARY = { fill: true, isCompact: true, variant: 'secondary' };

const START_BY_SPORT = {
  cycle: { labelKey: 'indoor.rideIndoors', routeName: 'RideSetup' },
  run: { labelKey: 'running.start', routeName: 'OutdoorSetup' },
};

/**
 * What the rider can do with a session, given its status and date.
 *
 * @param {object} props
 * @param {import('@peakward/training').Session} props.session
 * @param {boolean} [props.isBrief] Keeps to two rows, for Today, which lists the rest further down.
 */
export function SessionActions({ session, isBrief = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const sport = useSelector(selectSport);
  const openScreen = (name) => navigation.navigate(name, { sessionId: session.id });
  const isMissedOrSkipped = session.status === 'missed' || session.status === 'skipped';
  const canRecord =
    session.durationS > 0 && session.date <= today && (isOpenSession(session) || isMissedOrSkipped);
  const canAdjust = isAdjustableSession(session, today);

  const startButton = (
    <Button
      fill
      icon={Play}
      label={t(START_BY_SPORT[sport].labelKey)}
      onPress={() => openScreen(START_BY_SPORT[sport].routeName)}
    />
  );
  const markDoneButton = (
    <Button
      {...SECONDARY}
      icon={Check}
      label={t('session.markDone')}
      onPress={() => openScreen('AddRide')}
    />
  );

  if (
    sport === 'run' &&
    session.role === 'goalEvent' &&
    session.date === today &&
    isOpenSession(session)
  ) {
    return (
      <Stack gap="sm">
        <Row>{startButton}</Row>
        <Row>{markDoneButton}</Row>
      </Stack>
    );
  }
  if (!canAdjust) {
    return canRecord ? (
      <Button
        icon={Check}
        label={t(isMissedOrSkipped ? 'session.rodeAfterAll' : 'session.markDone')}
        onPress={() => openScreen('AddRide')}
      />
    ) : null;
  }

  const exportButton = isBrief ? null : <ExportButton sessionId={session.id} />;
  const adjustButton = (
    <Button
      {...SECONDARY}
      icon={SlidersHorizontal}
      label={t('session.adjust')}
      onPress={() => openScreen('Adjust')}
    />
  );
  const skipButton = (
    <Button
      {...SECONDARY}
      icon={CalendarX}
      label={t('session.skipOrIll')}
      onPress={() => openScreen('Skip')}
    />
  );

  if (session.date > today) {
    return (
      <Stack gap="sm">
        <SendRow session={session}>{exportButton}</SendRow>
        <Row gap="sm" wrap>
          {adjustButton}
          {skipButton}
        </Row>
      </Stack>
    );
  }
  if (isBrief) {
    return (
      <Stack gap="sm">
        <Row gap="sm">
          {startButton}
          <IconButton
            variant="secondary"
            icon={SlidersHorizontal}
            label={t('session.adjust')}
            onPress={() => openScreen('Adjust')}
          />
        </Row>
        <SendRow session={session}>{skipButton}</SendRow>
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <Row gap="sm">
        {startButton}
        {exportButton}
      </Row>
      <SendRow session={session}>{skipButton}</SendRow>
      <Row gap="sm" wrap>
        {sport === 'cycle' ? (
          <Button
            {...SECONDARY}
            icon={MapPin}
            label={t('outdoor.title.cycle')}
            onPress={() => openScreen('OutdoorSetup')}
          />
        ) : null}
        {adjustButton}
        {markDoneButton}
      </Row>
    </Stack>
  );
}
