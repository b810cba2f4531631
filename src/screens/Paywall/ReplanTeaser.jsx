import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useReplanPreview } from '../../hooks/useReplanPreview';
import { createStylesHook, radii, spacing } from '../../theme';
import { ChangeRow } from '../Changes/ChangeRow';

/**
 * The first change that the rider's own request would make.
 *
 * @param {{ trigger: import('@peakward/training').Trigger }} props
 */
export function ReplanTeaser({ trigger }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { changes } = useReplanPreview(trigger);
  if (changes.length === 0) return null;
  return (
    <Stack style={styles.panel}>
      <Text variant="eyebrow" color="accent">
        {t('paywall.teaser')}
      </Text>
      <ChangeRow change={changes[0]} changes={changes} />
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    padding: spacing.md,
    paddingBottom: 0,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
}));
