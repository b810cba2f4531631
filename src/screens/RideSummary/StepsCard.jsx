import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { List } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/**
 * @typedef {object} StepResult
 * @property {number} index In the session.
 * @property {string} name
 * @property {string} tint
 * @property {string} target
 * @property {string | null} average
 * @property {string | null} verdict
 * @property {boolean} isEffort A work step with a target.
 * @property {boolean} isOnTarget
 * @property {boolean} isCutShort
 */

/**
 * A finished session's efforts against their targets. A tap adds the steps between them.
 *
 * @param {{ results: StepResult[], body: string }} props
 */
export function StepsCard({ results, body }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const efforts = results.filter(({ isEffort }) => isEffort);
  const count = efforts.length;
  const hitCount = efforts.filter(({ isOnTarget, isCutShort }) => isOnTarget && !isCutShort).length;
  const isCollapsed = !isExpanded && count > 0 && count < results.length;

  return (
    <SectionCard
      eyebrow={t('indoor.summary.steps')}
      title={count > 0 ? t('indoor.summary.onTarget', { hitCount, count }) : undefined}
      body={body}
    >
      <List>
        {(isCollapsed ? efforts : results).map((result) => (
          <StepRow key={result.index} result={result} />
        ))}
      </List>
      {isCollapsed ? (
        <Button
          isCompact
          variant="tinted"
          label={t('indoor.summary.allSteps', { stepCount: results.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </SectionCard>
  );
}

function StepRow({ result: { name, tint, target, average, verdict, isOnTarget, isCutShort } }) {
  const { t } = useTranslation();
  // Such a step is not counted as on target, so its row must not say that it is.
  const isIncomplete = isOnTarget && isCutShort;
  return (
    <Row accessible gap="md" style={styles.row}>
      <View style={[styles.bar, { backgroundColor: tint }]} />
      <Stack fill>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="secondary">
          {target}
        </Text>
      </Stack>
      <Stack>
        <Text variant="rowTitle" align="right">
          {average ?? t('indoor.noValue')}
        </Text>
        {verdict ? (
          <Text
            variant="label"
            align="right"
            color={isOnTarget && !isCutShort ? 'good' : 'caution'}
          >
            {isIncomplete ? t('indoor.summary.cutShort') : verdict}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
});
