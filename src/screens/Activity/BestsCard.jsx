import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format';

/**
 * A ride's best power over set durations.
 *
 * @param {{ bests: { durationS: number, powerW: number, isPersonalBest: boolean }[] }} props
 */
export function BestsCard({ bests }) {
  const { t } = useTranslation();
  return (
    <SectionCard eyebrow={t('rides.bests')}>
      {bests.map(({ durationS, powerW, isPersonalBest }) => (
        <Row key={durationS} accessible gap="sm">
          <Stack fill>
            <Text color="secondary">{formatDuration(durationS)}</Text>
          </Stack>
          {isPersonalBest ? (
            <Badge tone="good" icon={Trophy} label={t('rides.personalBest')} />
          ) : null}
          <Text variant="rowTitle">{t('common.watts', { value: Math.round(powerW) })}</Text>
        </Row>
      ))}
    </SectionCard>
  );
}
