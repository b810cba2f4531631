import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, useTheme } from '../../theme';

/**
 * The switch that gives and withdraws the consent. The whole row is its touch target.
 *
 * @param {{ isOn: boolean, hint: string, isDisabled?: boolean, onToggle: () => void }} props
 */
export function SwitchCard({ isOn, hint, isDisabled = false, onToggle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card isFlush>
      <Touchable
        role="switch"
        aria-checked={isOn}
        aria-label={t('recovery.switch.label')}
        accessibilityHint={hint}
        disabled={isDisabled}
        onPress={() => onToggle()}
        style={styles.row}
      >
        <Stack fill>
          <Text variant="rowTitle">{t('recovery.switch.label')}</Text>
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        </Stack>
        <View aria-hidden style={styles.control}>
          <Switch
            value={isOn}
            disabled={isDisabled}
            thumbColor={colors.onButton}
            trackColor={{ false: colors.muted, true: colors.zones[2] }}
          />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  control: { pointerEvents: 'none' },
});
