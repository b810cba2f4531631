import { estimateFinishS, isInRange, LIMITS } from '@peakward/training';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatDuration } from '../../format';
import { selectPlan } from '../../store';
import { useGoalCourse } from './useGoalCourse';

/**
 * Offers a replan once the time that the plan prepares for has left the course's finish range.
 *
 * @param {object} props
 * @param {import('../../api').Schemas['Course']} props.course The goal's.
 * @param {import('@peakward/training/src/course/types').FinishEstimate | null} props.finish
 */
export function OutdatedPlanBanner({ course, finish }) {
  const { t } = useTranslation();
  const { settings } = useSelector(selectPlan);
  const { attachToGoal } = useGoalCourse(course.id);
  const canSetGoalTime = course.altitudesM && isInRange(finish?.estimateS, LIMITS.goalDurationS);
  if (!canSetGoalTime) return null;

  const plannedS = estimateFinishS(settings.goalEvent, settings);
  if (isInRange(plannedS, { min: finish.minS, max: finish.maxS })) return null;
  return (
    <Banner
      icon={Clock}
      title={t('course.goal.outdatedTitle')}
      body={t('course.goal.outdatedBody', {
        planned: formatDuration(plannedS),
        estimate: formatDuration(finish.estimateS),
      })}
    >
      <Button
        isCompact
        variant="raised"
        label={t('course.goal.update')}
        onPress={() => attachToGoal(course)}
      />
    </Banner>
  );
}
