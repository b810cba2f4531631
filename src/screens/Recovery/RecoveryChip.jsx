import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TONES } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectIsRecoveryActive } from '../../store';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { TONE_BY_STATUS } from './statusTones';
import { useRecoverySummary } from './useRecoverySummary';

/** Today's recovery status, which opens Recovery. Renders nothing unless recovery is active. */
export function RecoveryChip() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isActive = useSelector(selectIsRecoveryActive);
  const { todayStatus } = useRecoverySummary();
  if (!isActive) return null;

  const { foreground, background } = TONES[TONE_BY_STATUS[todayStatus] ?? 'neutral'];
  return (
    <Touchable onPress={() => navigation.navigate('Recovery')} style={styles.target}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
        <Text variant="label" color={foreground} maxFontSizeMultiplier={1.3} style={styles.label}>
          {t(todayStatus ? `recovery.statuses.${todayStatus}.chip` : 'recovery.title')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: { paddingHorizontal: spacing.sm, paddingVertical: 5, borderRadius: radii.pill },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { fontSize: 12, letterSpacing: -0.3 },
});
