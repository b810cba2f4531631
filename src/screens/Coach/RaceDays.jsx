import { getWeekday } from '@peakward/training';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TONES } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatWeekday, getWeekdayNames } from '../../format';
import { radii, spacing, useTheme } from '../../theme';

const APPEARANCE_BY_STATE = {
  open: { glyph: Check, ...TONES.good },
  race: { glyph: Flag, ...TONES.accent },
  closed: { glyph: Minus, ...TONES.neutral },
};

/**
 * The days of a week that have a race, or room for one.
 *
 * @param {{ days: { date: string, refusal: object | null }[], races: { date: string }[] }} props
 */
export function RaceDays({ days, races }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderDay({ date, refusal }) {
    const freeState = refusal ? 'closed' : 'open';
    const state = races.some((race) => race.date === date) ? 'race' : freeState;
    const { glyph, foreground, background } = APPEARANCE_BY_STATE[state];
    return (
      <Stack
        key={date}
        accessible
        role="img"
        aria-label={t(`coachFeed.raceRoom.days.${state}`, { day: formatWeekday(date) })}
        gap="xs"
        fill
        style={[styles.day, { backgroundColor: colors[background] }]}
      >
        <Text variant="axis" color={foreground}>
          {getWeekdayNames(getWeekday(date)).initial}
        </Text>
        <Icon glyph={glyph} color={foreground} size={16} />
      </Stack>
    );
  }

  return <Row gap="xs">{days.map(renderDay)}</Row>;
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.row },
});
