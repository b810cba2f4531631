import { clampNumber, interpolateAltitudeM, sliceProfile } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMeasure } from '../../format';
import { useTheme } from '../../theme';
import { formatGrade, formatPosition } from './courseText';
import { GRADE_BANDS } from './layOutProfile';
import { ProfileChart } from './ProfileChart';

const GRADE_WINDOW_M = 200;

/**
 * The course's profile, with the key to its colours and the values at the cursor.
 *
 * @param {Parameters<typeof ProfileChart>[0]} props
 */
export function ProfileScrubber(props) {
  const { course, cursorM, units } = props;
  const { t } = useTranslation();
  if (!course.altitudesM) return <Text color="secondary">{t('course.chart.noElevation')}</Text>;

  function describeCursor() {
    const lengthM = Math.min(GRADE_WINDOW_M, course.distanceM);
    const startM = clampNumber(cursorM - lengthM / 2, 0, course.distanceM - lengthM);
    const [{ grade }] = sliceProfile(course, { startM, lengthM }, 1);
    return t('course.chart.readout', {
      position: formatPosition(cursorM, units),
      altitude: formatMeasure(interpolateAltitudeM(course, cursorM), 'ascent', units),
      grade: formatGrade(grade * 100),
    });
  }

  return (
    <Stack gap="sm">
      <ProfileChart {...props} />
      {cursorM === null ? (
        <GradeKey />
      ) : (
        <Text variant="label" color="accent" align="center">
          {describeCursor()}
        </Text>
      )}
    </Stack>
  );
}

function GradeKey() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="md" justify="center" wrap>
      {GRADE_BANDS.map(({ minPct, zoneIndex }) => (
        <Row key={minPct} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors.zones[zoneIndex] }]} />
          <Text variant="caption" color="secondary">
            {t('course.chart.band', { pct: minPct })}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 8, height: 8, borderRadius: 2 } });
