import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { List } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMeasure } from '../../format';
import { createStylesHook, radii, spacing } from '../../theme';
import { describeClimbSize, formatClimbTime, formatPosition } from './courseText';
import { rankClimbs } from './rankClimbs';

/** @import { AnalyzedClimb } from '@peakward/training/src/course/types' */

const COLLAPSED_CLIMB_COUNT = 6;

// Returns the decisive and the largest climbs, in course order.
function selectMainClimbs(climbs) {
  const main = rankClimbs(climbs).slice(0, COLLAPSED_CLIMB_COUNT);
  return climbs.filter((climb) => main.includes(climb));
}

/**
 * The climbs with their times and targets. A long list starts with only the main ones.
 *
 * @type {import('react').ComponentType<{
 *   climbs: AnalyzedClimb[], units: 'metric' | 'imperial', onOpen: (climb: AnalyzedClimb) => void
 * }>}
 */
export const ClimbList = memo(function ClimbList({ climbs, units, onOpen }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownClimbs = isExpanded ? climbs : selectMainClimbs(climbs);
  return (
    <Card isFlush>
      <List>
        {shownClimbs.map((climb) => (
          <ClimbRow key={climb.number} climb={climb} units={units} onPress={() => onOpen(climb)} />
        ))}
        {shownClimbs.length < climbs.length ? (
          <Button
            isCompact
            variant="plain"
            label={t('course.climb.showAll', { count: climbs.length })}
            onPress={() => setIsExpanded(true)}
          />
        ) : null}
      </List>
    </Card>
  );
});

/** @param {{ climb: AnalyzedClimb, units: 'metric' | 'imperial', onPress?: () => void }} props */
export function ClimbRow({ climb, units, onPress }) {
  const { number, startM, gainM, category, decisiveReason, pacing } = climb;
  const { t } = useTranslation();
  const styles = useStyles();
  const details = [
    t('course.climb.start', { position: formatPosition(startM, units) }),
    category && t('course.climb.category', { category, context: category }),
  ];
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <View style={styles.number}>
        <Text variant="label" color="card" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      </View>
      <Stack fill>
        <Row wrap style={styles.title}>
          <Text variant="rowTitle">{describeClimbSize(climb, units)}</Text>
          {decisiveReason ? <Badge tone="caution" label={t('course.climb.decisive')} /> : null}
        </Row>
        <Text variant="caption" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Stack>
        <Text variant="rowTitle" align="right">
          {pacing ? formatClimbTime(pacing.durationS) : formatMeasure(gainM, 'ascent', units)}
        </Text>
        <Text variant="caption" color="secondary" align="right">
          {pacing ? t('common.watts', { value: pacing.targetW }) : t('course.climb.up')}
        </Text>
      </Stack>
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  title: { columnGap: 6 },
}));
