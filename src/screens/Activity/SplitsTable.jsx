import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatSigned, getUnitLabel, toDisplayUnit } from '../../format';
import { tabularFigures, useTheme } from '../../theme';
import { formatMetricValue, getMetricUnit, getSpeedMetric } from '../Outdoor/metricText';

/** A split this much slower than the fastest has an empty bar, so that small differences show. */
const BAR_RANGE_SHARE = 0.6;
const MIN_BAR_SHARE = 0.06;

/**
 * @param {import('../../api').Schemas['Split']} split
 * @returns {number}
 */
export const getSplitSpeedMps = ({ distanceM, durationS }) => distanceM / durationS;

/**
 * @param {import('../../api').Schemas['Split']} split
 * @param {import('../../format/units').Units} units
 * @returns {string} Where it ends: "4", or "10.3" for a remainder.
 */
const formatSplitEnd = ({ endM }, units) =>
  String(Number(toDisplayUnit(endM, 'distance', units).toFixed(1)));

/**
 * Each split's pace or speed as a number and a bar, with its change of height and heart rate.
 *
 * @param {{
 *   splits: import('../../api').Schemas['Split'][], sport: 'run' | 'cycle',
 *   units: import('../../format/units').Units
 * }} props
 */
export function SplitsTable({ splits, sport, units }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const metric = getSpeedMetric(sport);
  const maxSpeedMps = Math.max(...splits.map(getSplitSpeedMps));
  const details = [
    {
      field: 'altitudeChangeM',
      heading: t('outdoor.splits.height', { unit: getUnitLabel('ascent', units) }),
      format: (changeM) => formatSigned(toDisplayUnit(changeM, 'ascent', units)),
    },
    { field: 'hrAvg', heading: getMetricUnit('heartRate', units), format: String },
  ].filter(({ field }) => splits.some((split) => split[field] !== null));

  function renderBar(speedMps) {
    const share = Math.max(1 - (1 - speedMps / maxSpeedMps) / BAR_RANGE_SHARE, MIN_BAR_SHARE);
    const tint = speedMps === maxSpeedMps ? colors.accent : colors.zones[1];
    return <ProgressBar share={share} tint={tint} height={12} />;
  }

  return (
    <Stack gap="sm">
      <TableRow
        isHeading
        end={getUnitLabel('distance', units)}
        speed={t(`outdoor.splits.${metric}`, { unit: getMetricUnit(metric, units) })}
        details={details.map(({ heading }) => heading)}
      />
      {splits.map((split) => (
        <TableRow
          key={split.endM}
          end={formatSplitEnd(split, units)}
          speed={formatMetricValue(getSplitSpeedMps(split), metric, units)}
          bar={renderBar(getSplitSpeedMps(split))}
          details={details.map(({ field, format }) =>
            split[field] === null ? t('indoor.noValue') : format(split[field]),
          )}
        />
      ))}
    </Stack>
  );
}

function TableRow({ end, speed, bar, details, isHeading }) {
  const cell = { variant: 'caption', color: 'secondary', maxFontSizeMultiplier: 1.3 };
  return (
    <Row accessible gap="sm">
      <Text {...cell} style={[tabularFigures, styles.end]}>
        {end}
      </Text>
      <Text
        {...cell}
        {...(!isHeading && { variant: 'strong', color: 'text' })}
        style={[tabularFigures, styles.speed]}
      >
        {speed}
      </Text>
      <View style={styles.bar}>{bar}</View>
      {details.map((text, index) => (
        <Text key={index} {...cell} align="right" style={[tabularFigures, styles.detail]}>
          {text}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { minWidth: 34 },
  speed: { minWidth: 48 },
  bar: { flex: 1 },
  detail: { minWidth: 36 },
});
