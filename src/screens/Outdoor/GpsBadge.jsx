import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radii, useTheme } from '../../theme';

const BAR_HEIGHTS = [5, 9, 13];
const STYLE_BY_SIGNAL = {
  good: { barCount: 3, color: 'good' },
  weak: { barCount: 1, color: 'caution' },
  lost: { barCount: 0, color: 'caution' },
};
const NO_SIGNAL_STYLE = { barCount: 0, color: 'secondary' };

/** @param {{ signal: import('../../recording/gps/types').GpsSignal }} props */
export function GpsBadge({ signal }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { barCount, color } = STYLE_BY_SIGNAL[signal] ?? NO_SIGNAL_STYLE;
  return (
    <Row accessible gap="sm" style={styles.badge}>
      <Row aria-hidden align="flex-end" style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: colors[index < barCount ? color : 'muted'] },
            ]}
          />
        ))}
      </Row>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {t(`outdoor.signals.${signal}`)}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  bars: { gap: 2 },
  bar: { width: 3, borderRadius: 1 },
}));
