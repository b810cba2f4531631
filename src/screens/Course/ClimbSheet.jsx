import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatNumber, getUnitLabel, toDisplayUnit } from '../../format';
import { selectUser } from '../../store';
import { darkColors, spacing, ThemeProvider } from '../../theme';
import {
  describeClimbSize,
  describeDecisiveReason,
  formatClimbTime,
  formatLengthValue,
  formatGrade,
  formatPosition,
} from './courseText';
import { ProfileChart } from './ProfileChart';

const MAX_AT_START_S = 60;

/**
 * One climb: its grades, the rider's time and target, and why it is decisive.
 *
 * @param {object} props
 * @param {import('../../api').Schemas['Course']} props.course
 * @param {import('@peakward/training/src/course/types').AnalyzedClimb} props.climb
 * @param {() => void} props.onClose
 */
export function ClimbSheet({ course, climb, onClose }) {
  const { number, category, startM, gainM, maxGradePct, decisiveReason, pacing } = climb;
  const { t } = useTranslation();
  const { units, weightKg } = useSelector(selectUser);
  const eyebrowParts = [
    t('course.climb.name', { number }),
    category && t('course.climb.categoryName', { category, context: category }),
  ];
  const position = formatPosition(startM, units);
  const body = pacing
    ? t('course.climb.arrival', {
        context: pacing.arrivalS <= MAX_AT_START_S ? 'start' : '',
        position,
        duration: formatClimbTime(pacing.arrivalS),
        wattsPerKg: (pacing.targetW / weightKg).toFixed(1),
      })
    : t('course.climb.start', { position });

  return (
    <Sheet
      eyebrow={eyebrowParts.filter(Boolean).join(' · ')}
      title={describeClimbSize(climb, units)}
      body={body}
      onClose={onClose}
      footer={<Button fill variant="secondary" label={t('common.done')} onPress={onClose} />}
    >
      <ThemeProvider scheme="dark">
        <Card style={styles.panel}>
          <StatRow>
            {pacing ? (
              <>
                <Stat label={t('course.climb.time')} value={formatClimbTime(pacing.durationS)} />
                <Stat label={t('course.climb.target')} value={formatNumber(pacing.targetW)} />
              </>
            ) : null}
            <Stat
              label={t('course.climb.gain', { unit: getUnitLabel('ascent', units) })}
              value={formatNumber(toDisplayUnit(gainM, 'ascent', units))}
            />
            {pacing ? null : (
              <>
                <Stat label={t('course.climb.steepest')} value={formatGrade(maxGradePct)} />
                <Stat
                  label={t('course.climb.toFinish', { unit: getUnitLabel('distance', units) })}
                  value={formatLengthValue(climb.toFinishM, units)}
                />
              </>
            )}
          </StatRow>
          <ProfileChart course={course} climb={climb} units={units} height={150} />
          <Text variant="caption" color="secondary" align="center">
            {t('course.climb.grades', {
              context: pacing ? 'steepest' : '',
              maxGrade: formatGrade(maxGradePct),
            })}
          </Text>
        </Card>
      </ThemeProvider>
      {decisiveReason ? (
        <Banner
          tone="caution"
          icon={Flag}
          title={t('course.climb.whyTitle')}
          body={describeDecisiveReason(climb, units)}
        />
      ) : null}
    </Sheet>
  );
}

// In the dark scheme a hero card has the sheet's own colour, so this panel takes the page's.
const styles = StyleSheet.create({ panel: { gap: spacing.lg, backgroundColor: darkColors.page } });
