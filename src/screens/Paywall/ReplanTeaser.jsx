import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useReplanPreview } from '../../hooks/useReplanPreview';
import { spacing } from '../../theme';
import { ChangeRow } from '../Changes/ChangeRow';

/**
 * The first change that the rider's own request would make.
 *
 * @param {{ trigger: import('@peakward/training').Trigger }} props
 */
export function ReplanTeaser({ trigger }) {
  const { t } = useTranslation();
  const { changes } = useReplanPreview(trigger);
  if (changes.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="eyebrow" color="accent">
        {t('paywall.teaser')}
      </Text>
      <ChangeRow change={changes[0]} changes={changes} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.xs } });
