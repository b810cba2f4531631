import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';

const ZONE_BY_EFFORT = { easy: 2, steady: 3, hard: 4 };

/** The talk test, by which to judge the effort of a recording that has no steps and no measured effort. */
export function EffortGuide() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.card}>
      <Text role="heading" variant="eyebrow" color="secondary">
        {t('outdoor.effortGuide.title')}
      </Text>
      <Row gap="sm" align="flex-start">
        {Object.entries(ZONE_BY_EFFORT).map(([effort, zone]) => (
          <Stack key={effort} accessible fill gap="xs">
            <View style={[styles.bar, { backgroundColor: colors.zones[zone - 1] }]} />
            <Text variant="strong">{t(`outdoor.effortGuide.${effort}.title`)}</Text>
            <Text variant="caption" color="secondary">
              {t(`outdoor.effortGuide.${effort}.body`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
  bar: { height: 8, marginBottom: spacing.xs, borderRadius: radii.pill },
}));
