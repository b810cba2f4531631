import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { isAdjustableSession, isOpenSession } from '../../plan/sessionStatus';
import { selectToday } from '../../store';
import { DeliveryActions } from './DeliveryActions';

/**
 * What the rider can do with a session, given its status and date.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function SessionActions({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const params = { sessionId: session.id };
  const wasLeftOut = session.status === 'missed' || session.status === 'skipped';
  const canRecord =
    session.durationS > 0 && session.date <= today && (isOpenSession(session) || wasLeftOut);
  const canAdjust = isAdjustableSession(session, today);
  if (!canRecord && !canAdjust) return null;

  return (
    <Stack gap="sm">
      {canRecord ? (
        <Button
          icon={Check}
          label={t(wasLeftOut ? 'session.rodeAfterAll' : 'session.markDone')}
          onPress={() => navigation.navigate('AddRide', params)}
        />
      ) : null}
      {canAdjust ? (
        <Row gap="sm" wrap>
          <Button
            fill
            isCompact
            variant="secondary"
            icon={SlidersHorizontal}
            label={t('session.adjust')}
            onPress={() => navigation.navigate('Adjust', params)}
          />
          <Button
            fill
            isCompact
            variant="secondary"
            icon={CalendarX}
            label={t('session.skipOrIll')}
            onPress={() => navigation.navigate('Skip', params)}
          />
        </Row>
      ) : null}
      {canAdjust ? <DeliveryActions session={session} /> : null}
    </Stack>
  );
}
