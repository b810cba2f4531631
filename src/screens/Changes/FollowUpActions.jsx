import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { formatWeekday } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { spacing } from '../../theme';

/**
 * Ways to rescue a session that a change left out: record it, or ride it on a day off.
 *
 * @param {{ change: import('@peakward/training').Change, onLeave: () => void }} props
 *   `onLeave` closes the sheet before the action runs.
 */
export function FollowUpActions({ change: { after, reason }, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replan = useReplan();
  const offeredDates = reason.facts.offeredDates ?? [];
  const isMissed = after?.status === 'missed';
  if (!isMissed && offeredDates.length === 0) return null;

  function moveTo(date) {
    onLeave();
    replan({ type: 'moveSession', sessionId: after.id, date });
  }

  function recordRide() {
    onLeave();
    navigation.navigate('AddRide', { sessionId: after.id });
  }

  return (
    <Row gap="sm" wrap style={styles.actions}>
      {offeredDates.map((date) => (
        <Button
          key={date}
          isCompact
          variant="tinted"
          label={t('changes.rideOn', { weekday: formatWeekday(date) })}
          onPress={() => moveTo(date)}
        />
      ))}
      {isMissed ? (
        <Button
          isCompact
          variant="secondary"
          label={t('session.rodeAfterAll')}
          onPress={recordRide}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: spacing.xs } });
