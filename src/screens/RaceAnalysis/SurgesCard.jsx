import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { List, ListRow } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock, formatDuration } from '../../format';
import { createStylesHook, radii, spacing } from '../../theme';
import { countSurges } from './analysisText';

const MARKER_SIZE = 22;

/**
 * The pack's surges on a timeline and in a list, or why they are unknown.
 *
 * @param {{ analysis: import('./analysisText').RaceAnalysis }} props
 */
export function SurgesCard({ analysis: { surges, noSurgesCause, durationS } }) {
  const { t } = useTranslation();
  const eyebrow = t('races.analysis.surges.title');
  if (!surges) {
    const body = t(`races.analysis.surges.unavailable.${noSurgesCause}`);
    return <SectionCard eyebrow={eyebrow} body={body} />;
  }
  const body = t('races.analysis.surges.body');
  if (surges.length === 0) {
    return <SectionCard eyebrow={eyebrow} title={t('races.analysis.surges.none')} body={body} />;
  }

  return (
    <SectionCard
      eyebrow={eyebrow}
      title={t('races.analysis.surges.answer', countSurges(surges))}
      body={body}
    >
      <SurgeTimeline surges={surges} durationS={durationS} />
      <List>
        {surges.map((surge, index) => (
          <ListRow
            key={surge.startS}
            title={t('races.analysis.surges.row', {
              number: index + 1,
              time: formatClock(surge.startS),
            })}
            subtitle={t('races.analysis.surges.effort', {
              duration: formatDuration(surge.durationS),
              rider: surge.riderWPerKg.toFixed(1),
              pack: surge.packWPerKg.toFixed(1),
            })}
            accessory={
              surge.isAnswered ? (
                <Badge tone="good" icon={Check} label={t('races.analysis.surges.answered')} />
              ) : (
                <Badge tone="caution" icon={X} label={t('races.analysis.surges.missed')} />
              )
            }
          />
        ))}
      </List>
    </SectionCard>
  );
}

// The list below says the same to screen readers.
function SurgeTimeline({ surges, durationS }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack aria-hidden gap="xs" style={styles.timeline}>
      <View style={styles.lane}>
        <View style={styles.track} />
        {surges.map(({ startS, isAnswered }, index) => (
          <View
            key={startS}
            style={[
              styles.marker,
              isAnswered ? styles.answered : styles.missed,
              { left: `${(startS / durationS) * 100}%` },
            ]}
          >
            <Text variant="axis" color={isAnswered ? 'card' : 'danger'} maxFontSizeMultiplier={1}>
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
      <Row justify="space-between">
        <Text variant="axis" color="secondary">
          {t('races.entry.start')}
        </Text>
        <Text variant="axis" color="secondary">
          {formatClock(durationS)}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  timeline: { marginTop: spacing.sm },
  lane: { height: MARKER_SIZE, marginHorizontal: MARKER_SIZE / 2, justifyContent: 'center' },
  track: {
    height: 6,
    marginHorizontal: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  answered: { borderColor: colors.good, backgroundColor: colors.good },
  missed: { borderColor: colors.danger, backgroundColor: colors.card },
}));
