import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/SectionCard';
import { Segmented } from '../../components/Segmented';
import { Row } from '../../components/Stack';
import { formatDuration, formatList, formatMeasure } from '../../format';
import { selectUser } from '../../store';
import { RunFinishCard } from './RunFinishCard';

const SURFACES = ['road', 'gravel'];

/**
 * The finish as a range and what it rests on, or what the rider must enter to get one.
 *
 * @param {object} props
 * @param {import('../../api').Schemas['Course']} props.course
 * @param {import('@peakward/training/src/course/types').CourseAnalysis} props.analysis
 * @param {((surface: string) => void) | null} props.onSurfaceChange Null where the goal decides it.
 */
export function FinishCard({ course, analysis, onSurfaceChange }) {
  const { finish, surface, missingFields } = analysis;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units, ftpW, weightKg } = useSelector(selectUser);

  if (missingFields.length > 0) {
    const fields = formatList(missingFields.map((field) => t(`course.finish.fields.${field}`)));
    return (
      <Banner
        icon={Gauge}
        title={t('course.finish.missingTitle', { fields })}
        body={t('course.finish.missingBody')}
      >
        <Button
          isCompact
          variant="raised"
          label={t('course.finish.missingAction', { fields })}
          onPress={() => navigation.navigate('Numbers')}
        />
      </Banner>
    );
  }
  if (!surface) return <RunFinishCard course={course} finish={analysis.runFinish} />;

  return (
    <SectionCard
      eyebrow={t(`course.finish.eyebrows.${surface}`)}
      title={t('course.finish.range', {
        min: formatDuration(finish.minS),
        max: formatDuration(finish.maxS),
      })}
      body={t('course.finish.body', {
        context: course.altitudesM ? '' : 'noElevation',
        weight: formatMeasure(weightKg, 'weight', units),
        ftp: formatMeasure(ftpW, 'power', units),
        watts: formatMeasure(finish.powerW, 'power', units),
      })}
    >
      {onSurfaceChange ? (
        <Row>
          <Segmented
            label={t('course.finish.surface')}
            options={SURFACES.map((value) => ({
              value,
              label: t(`course.finish.surfaces.${value}`),
            }))}
            value={surface}
            onChange={onSurfaceChange}
          />
        </Row>
      ) : null}
    </SectionCard>
  );
}
