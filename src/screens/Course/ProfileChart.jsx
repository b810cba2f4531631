import { clampNumber } from '@peakward/training';
import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { ChartSurface } from '../../components/charts/ChartSurface';
import { formatMeasure, formatNumber } from '../../format';
import { useTheme } from '../../theme';
import { formatLength, formatLengthValue } from './courseText';
import { findGradeBand, layOutProfile, selectClimbLabels } from './layOutProfile';
import { listDistanceTicks } from './listDistanceTicks';

const X_AXIS_HEIGHT = 22;
const LABEL_PADDING = { top: 22, bottom: 20 };
const CLIMB_LABEL_OFFSET = 20;
const CLIMB_LABEL_INSET = 6;
const COURSE_SLICES = { lengthM: 250, maxCount: 140 };
const CLIMB_SLICES = { lengthM: 200, maxCount: 12 };

/**
 * An elevation profile, coloured by grade: of the whole course, or of one climb with its grades.
 *
 * @param {object} props
 * @param {import('../../api').Schemas['Course']} props.course With elevation.
 * @param {'metric' | 'imperial'} props.units
 * @param {import('@peakward/training/src/course/types').AnalyzedClimb[]} [props.climbs] To number.
 * @param {{ startM: number, lengthM: number }} [props.climb] Shows only this part of the course.
 * @param {number | null} [props.cursorM]
 * @param {(cursorM: number) => void} [props.onScrub]
 * @param {number} [props.height]
 */
export function ProfileChart({ onScrub, height = 190, ...plotProps }) {
  const { course, climb, units } = plotProps;
  const { t } = useTranslation();
  const section = useMemo(() => climb ?? { startM: 0, lengthM: course.distanceM }, [climb, course]);

  const summary = useMemo(() => {
    const toIndex = (atM) => Math.round((atM / course.distanceM) * (course.altitudesM.length - 1));
    const { startM, lengthM } = section;
    const altitudesM = course.altitudesM.slice(toIndex(startM), toIndex(startM + lengthM) + 1);
    return t('course.chart.summary', {
      distance: formatLength(lengthM, units),
      min: formatMeasure(Math.min(...altitudesM), 'ascent', units),
      max: formatMeasure(Math.max(...altitudesM), 'ascent', units),
    });
  }, [course, section, units, t]);

  return (
    <ChartSurface
      summary={summary}
      height={height}
      onScrub={(share) => onScrub?.(section.startM + share * section.lengthM)}
    >
      {({ width }) => (
        <Plot {...plotProps} section={section} width={width} height={height - X_AXIS_HEIGHT} />
      )}
    </ChartSurface>
  );
}

function Plot({ course, climbs = [], climb, section, cursorM = null, units, width, height }) {
  const { colors } = useTheme();
  const { lengthM, maxCount } = climb ? CLIMB_SLICES : COURSE_SLICES;
  const sliceCount = clampNumber(Math.round(section.lengthM / lengthM), 1, maxCount);
  const { toX, getY, linePath, areaPath, slices, bands } = useMemo(
    () => layOutProfile(course, { section, sliceCount, width, height, padding: LABEL_PADDING }),
    [course, section, sliceCount, width, height],
  );

  return (
    <>
      <Canvas style={{ width, height }}>
        <Path path={areaPath} color={colors.track} />
        <Group clip={areaPath}>
          {bands.map(({ zoneIndex, path }) => (
            <Path key={zoneIndex} path={path} color={colors.zones[zoneIndex]} />
          ))}
        </Group>
        <Path
          path={linePath}
          color={colors.text}
          style="stroke"
          strokeWidth={1.5}
          strokeJoin="round"
        />
        {cursorM === null ? null : (
          <Group color={colors.accent}>
            <Line p1={{ x: toX(cursorM), y: 0 }} p2={{ x: toX(cursorM), y: height }} />
            <Circle cx={toX(cursorM)} cy={getY(cursorM)} r={5} />
          </Group>
        )}
      </Canvas>
      {selectClimbLabels(climbs, toX).map(({ number, topM }) => (
        <AxisLabel
          key={number}
          color="text"
          centerX={clampNumber(toX(topM), CLIMB_LABEL_INSET, width - CLIMB_LABEL_INSET)}
          top={getY(topM) - CLIMB_LABEL_OFFSET}
        >
          {String(number)}
        </AxisLabel>
      ))}
      {(climb ? slices : []).map((slice) => (
        <AxisLabel
          key={slice.startM}
          color={findGradeBand(slice.grade) ? 'backdrop' : 'text'}
          centerX={toX(slice.startM + slice.lengthM / 2)}
          bottom={X_AXIS_HEIGHT + 2}
        >
          {formatNumber(Math.round(slice.grade * 100) || 0)}
        </AxisLabel>
      ))}
      <DistanceAxis lengthM={section.lengthM} units={units} width={width} />
    </>
  );
}

function DistanceAxis({ lengthM, units, width }) {
  return (
    <>
      <AxisLabel bottom={0} left={0}>
        {formatLengthValue(0, units)}
      </AxisLabel>
      {listDistanceTicks(lengthM, units).map(({ value, share }) => (
        <AxisLabel key={share} bottom={0} centerX={share * width}>
          {String(value)}
        </AxisLabel>
      ))}
      <AxisLabel bottom={0} right={0}>
        {formatLength(lengthM, units)}
      </AxisLabel>
    </>
  );
}
