import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { useTheme } from '../../theme';

const SIZE = { width: 176, height: 144 };
const RADIUS = 52;
const RING_SHARES = [1, 2 / 3, 1 / 3];
// A score of 100 is a world champion's, so the outer ring is the next step above the rider's best.
const OUTER_SCORE_STEP = 10;
const DIRECTION_BY_KEY = { sprint: [0, -1], attack: [1, 0], ftp: [0, 1], climb: [-1, 0] };
const LABEL_POSITION_BY_KEY = {
  sprint: { top: 0, centerX: SIZE.width / 2 },
  attack: { top: SIZE.height / 2 - 7, right: 0 },
  ftp: { bottom: 0, centerX: SIZE.width / 2 },
  climb: { top: SIZE.height / 2 - 7, left: 0 },
};
const KEYS = Object.keys(DIRECTION_BY_KEY);

function toPoint(key, share) {
  const [dx, dy] = DIRECTION_BY_KEY[key];
  return [SIZE.width / 2 + dx * RADIUS * share, SIZE.height / 2 + dy * RADIUS * share];
}

/**
 * The four scores of the strength profile. A missing effort sits at the centre.
 *
 * @param {{ axes: { key: string, score: number | null }[] }} props
 */
export function StrengthRadar({ axes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bestScore = Math.max(...axes.map(({ score }) => score ?? 0));
  const outerScore = (Math.floor(bestScore / OUTER_SCORE_STEP) + 1) * OUTER_SCORE_STEP;
  const shareByKey = Object.fromEntries(
    axes.map(({ key, score }) => [key, score === null ? null : score / outerScore]),
  );
  const summary = axes
    .filter(({ score }) => score !== null)
    .map(({ key, score }) =>
      t('progress.axisScore', { axis: t(`progress.axes.${key}`), score: Math.round(score) }),
    );

  return (
    <View
      accessible
      role="img"
      aria-label={[t('progress.strength'), ...summary].join('. ')}
      style={SIZE}
    >
      <Svg {...SIZE}>
        {RING_SHARES.map((share) => (
          <Polygon
            key={share}
            points={KEYS.map((key) => toPoint(key, share)).join(' ')}
            fill="none"
            stroke={colors.track}
          />
        ))}
        <Polygon
          points={KEYS.map((key) => toPoint(key, shareByKey[key] ?? 0)).join(' ')}
          fill={colors.accent}
          fillOpacity={0.18}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {KEYS.filter((key) => shareByKey[key] !== null).map((key) => {
          const [cx, cy] = toPoint(key, shareByKey[key]);
          return <Circle key={key} cx={cx} cy={cy} r={2.5} fill={colors.accent} />;
        })}
      </Svg>
      {KEYS.map((key) => (
        <AxisLabel key={key} {...LABEL_POSITION_BY_KEY[key]}>
          {t(`progress.axes.${key}`)}
        </AxisLabel>
      ))}
    </View>
  );
}
