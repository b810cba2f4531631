import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Stat, StatRow } from '../../components/Stat';
import { formatHours, formatNumber, getUnitLabel, toDisplayUnit } from '../../format';
import { selectRider } from '../../store';
import { formatLengthValue } from './courseText';

/**
 * Distance, ascent and the finish time. Without a finish time, it counts the climbs.
 *
 * @param {object} props
 * @param {import('../../api').Schemas['Course']} props.course
 * @param {import('@peakward/training/src/course/types').CourseAnalysis} props.analysis
 * @param {'metric' | 'imperial'} props.units
 */
export function CourseStats({ course: { distanceM, ascentM, climbs }, analysis, units }) {
  const { t } = useTranslation();
  const { sport } = useSelector(selectRider);
  const finish = analysis.finish ?? analysis.runFinish;
  const hasElevation = ascentM !== null;
  return (
    <StatRow>
      <Stat
        label={t('course.stats.distance', { unit: getUnitLabel('distance', units) })}
        value={formatLengthValue(distanceM, units, sport)}
      />
      <Stat
        label={t('course.stats.ascent', { unit: getUnitLabel('ascent', units) })}
        value={
          hasElevation
            ? formatNumber(toDisplayUnit(ascentM, 'ascent', units))
            : t('course.stats.unknown')
        }
        color={hasElevation ? 'text' : 'secondary'}
      />
      {finish ? (
        <Stat label={t('course.stats.finish')} value={formatHours(finish.estimateS)} />
      ) : null}
      {!finish && hasElevation ? (
        <Stat label={t('course.stats.climbs')} value={formatNumber(climbs.length)} />
      ) : null}
    </StatRow>
  );
}
