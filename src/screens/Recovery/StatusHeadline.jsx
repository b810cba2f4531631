import { RECOVERY_LIMITS } from '@peakward/training';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TONES } from '../../components/Badge';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay } from '../../format';
import { selectToday } from '../../store';
import { useTheme } from '../../theme';
import { TONE_BY_STATUS } from './statusTones';

const { calibrationDayCount } = RECOVERY_LIMITS;

/**
 * The answer in words, for the latest day.
 *
 * @param {{ day: import('../../api').Schemas['RecoveryDay'] }} props
 */
export function StatusHeadline({ day: { date, status, calibrationDaysLeft } }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const color = TONES[TONE_BY_STATUS[status]].foreground;
  return (
    <Stack gap="sm">
      {date === today ? null : (
        <Text variant="eyebrow" color="secondary">
          {t('recovery.latestReading', { day: formatDay(date) })}
        </Text>
      )}
      <Text role="heading" variant="title">
        <Trans
          i18nKey={`recovery.statuses.${status}.headline`}
          count={calibrationDaysLeft}
          components={{ accent: <Text variant="title" color={color} /> }}
        />
      </Text>
      <Text color="secondary">
        {t(`recovery.statuses.${status}.body`, { dayCount: calibrationDayCount })}
      </Text>
      {status === 'calibrating' ? <CalibrationSteps daysLeft={calibrationDaysLeft} /> : null}
    </Stack>
  );
}

function CalibrationSteps({ daysLeft }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: calibrationDayCount }, (_, index) => {
        const isDone = index < calibrationDayCount - daysLeft;
        const backgroundColor = isDone ? colors.accent : colors.track;
        return <View key={index} style={[styles.step, { backgroundColor }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, height: 8, borderRadius: 4 } });
