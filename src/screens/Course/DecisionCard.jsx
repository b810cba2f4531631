import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { TextCard } from '../../components/TextCard';
import { describeDecision } from './courseText';

/**
 * How the race will be decided.
 *
 * @type {import('react').ComponentType<{
 *   analysis: import('@peakward/training/src/course/types').CourseAnalysis, units: 'metric' | 'imperial'
 * }>}
 */
export const DecisionCard = memo(function DecisionCard({ analysis, units }) {
  const { t } = useTranslation();
  const watts = t('common.watts', { value: analysis.decision.facts.targetW });
  const [before, after] = describeDecision(analysis, units).split(watts);
  const body = (
    <>
      <Text>{before}</Text>
      {after === undefined ? null : <Text variant="strong">{watts}</Text>}
      <Text>{after}</Text>
    </>
  );
  return <TextCard title={t('course.decisionTitle')} body={body} />;
});
