import { canAttachCourse, LIMITS, RULES_BY_SPORT } from '@peakward/training';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatDistance, formatMeasure } from '../../format';
import { selectPlan, selectUser } from '../../store';
import { useGoalCourse } from './useGoalCourse';

/**
 * Builds the plan on a course, or says why this one cannot be a goal.
 *
 * @param {{ course: import('../../api').Schemas['Course'] }} props
 */
export function AttachAction({ course }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectUser);
  const { attachToGoal } = useGoalCourse(course.id);
  const { settings } = useSelector(selectPlan);

  if (canAttachCourse(settings, course)) {
    return (
      <Button icon={Flag} label={t('course.goal.attach')} onPress={() => attachToGoal(course)} />
    );
  }
  const { goalDistanceM } = RULES_BY_SPORT[settings.sport];
  return (
    <Text variant="caption" color="secondary" align="center">
      {t('course.goal.outOfRange', {
        context: course.ascentM > LIMITS.goalAscentM.max ? 'ascent' : '',
        min: formatDistance(goalDistanceM.min, units),
        max: formatDistance(goalDistanceM.max, units),
        maxAscent: formatMeasure(LIMITS.goalAscentM.max, 'ascent', units),
      })}
    </Text>
  );
}
