import { getWeekday } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDayOfMonth, formatLongDay, getWeekdayNames } from '../../format';
import { createStylesHook, getKindColor, radii, spacing } from '../../theme';

/**
 * The days of one week. A dot has the colour of the day's session, and past days are off.
 *
 * @param {{ days: import('./eventFilters').RaceDay[], today: string, value: string, onChange: (date: string) => void }} props
 */
export function DayStrip({ days, today, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderDay({ date, session }) {
    const isSelected = date === value;
    const isPast = date < today;
    const day = formatLongDay(date);
    const getColor = (color) => (isPast ? 'muted' : color);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={session?.kind === 'race' ? t('races.calendar.dayWithRace', { day }) : day}
        aria-checked={isSelected}
        disabled={isPast}
        onPress={() => onChange(date)}
        style={[styles.day, isSelected && styles.selected]}
      >
        <Text variant="axis" color={isSelected ? 'page' : getColor('secondary')}>
          {getWeekdayNames(getWeekday(date)).initial}
        </Text>
        <Text variant="rowTitle" color={isSelected ? 'page' : getColor('text')}>
          {formatDayOfMonth(date)}
        </Text>
        <View
          style={[
            styles.dot,
            session && !isPast && { backgroundColor: getKindColor(session.kind) },
          ]}
        />
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('races.calendar.days')}>
      {days.map(renderDay)}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.row,
  },
  selected: { backgroundColor: colors.text },
  dot: { width: 5, height: 5, marginTop: 2, borderRadius: radii.pill },
}));
