import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { LockedState } from '../Paywall/LockedState';

const VIEW = { width: 300, height: 100 };
const PAST_PATH = 'M0 84 22 76 44 70 62 75 86 63 110 55 128 60 152 48';
const PROJECTED_PATH = 'M152 48 176 39 196 44 222 29 250 16 272 14 294 19';

// An illustration, and not the rider's own curve, which is the paid feature.
function FitnessDrawing() {
  const { colors } = useTheme();
  const stroke = { fill: 'none', stroke: colors.accent, strokeWidth: 3, strokeLinejoin: 'round' };
  return (
    <View aria-hidden style={{ aspectRatio: VIEW.width / VIEW.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}>
        <Path d={`${PAST_PATH}V${VIEW.height}H0Z`} fill={colors.accent} opacity={0.22} />
        <Path d={`${PROJECTED_PATH}V${VIEW.height}H152Z`} fill={colors.accent} opacity={0.08} />
        <Path d={PAST_PATH} {...stroke} />
        <Path d={PROJECTED_PATH} {...stroke} strokeDasharray="5 5" />
        <Circle cx={152} cy={48} r={6} fill={colors.text} />
        <Circle cx={294} cy={19} r={6} fill={colors.good} />
      </Svg>
    </View>
  );
}

/** What a subscription adds to Progress. */
export function LockedProgress() {
  const { t } = useTranslation();
  return (
    <LockedState
      feature="progress"
      icon={TrendingUp}
      title={t('progress.lockedTitle')}
      body={t('progress.lockedBody')}
    >
      <FitnessDrawing />
    </LockedState>
  );
}
