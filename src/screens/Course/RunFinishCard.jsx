import { MAX_ESTIMATED_RUN_M } from '@peakward/training';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { SectionCard } from '../../components/SectionCard';
import { formatDuration, formatPace } from '../../format';
import { selectUser } from '../../store';
import { MissingValuePrompt } from '../Athlete/MissingValuePrompt';
import { formatLength } from './courseText';

/**
 * A runner's finish as a range and what it rests on, or why there is none.
 *
 * @param {object} props
 * @param {import('../../api').Schemas['Course']} props.course
 * @param {import('@peakward/training/src/course/types').RunFinishEstimate | null} props.finish
 */
export function RunFinishCard({ course, finish }) {
  const { t } = useTranslation();
  const { units, thresholdPaceSPerKm } = useSelector(selectUser);

  if (course.distanceM > MAX_ESTIMATED_RUN_M) {
    const maxDistance = formatLength(MAX_ESTIMATED_RUN_M, units);
    return (
      <Banner
        icon={Timer}
        title={t('course.runFinish.tooLongTitle')}
        body={t('course.runFinish.tooLongBody', { maxDistance })}
      />
    );
  }
  if (!finish) return <MissingValuePrompt value="pace" body={t('course.runFinish.missingBody')} />;
  return (
    <SectionCard
      eyebrow={t('course.runFinish.eyebrow')}
      title={t('course.finish.range', {
        min: formatDuration(finish.minS),
        max: formatDuration(finish.maxS),
      })}
      body={t('course.runFinish.body', {
        context: course.altitudesM ? '' : 'noElevation',
        pace: formatPace(thresholdPaceSPerKm, units),
        flatTime: formatDuration(finish.flatS),
      })}
    />
  );
}
