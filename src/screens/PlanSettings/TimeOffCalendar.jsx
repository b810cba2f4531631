import { isActiveSession } from '@peakward/training';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayOfMonth, getWeekdayNames, WEEKDAYS_FROM_MONDAY } from '../../format';
import { getRangeEndDate } from '../../plan/dateRanges';
import { createStylesHook, getKindColor, radii, spacing } from '../../theme';
import { listCalendarWeeks } from './listCalendarWeeks';

/** Above this, two digits overflow a seventh of the card. */
const MAX_FONT_SCALE = 1.3;

const toPercentOfWeek = (dayCount) => `${(dayCount / 7) * 100}%`;

/**
 * The weeks around time off: its days as a band, and a dot on each day with a session. Screen
 * readers skip it, as the text beside it gives the same dates.
 *
 * @param {{ timeOff: import('@peakward/training').DateRange, lastDate: string,
 *   sessions: import('@peakward/training').Session[] }} props
 */
export function TimeOffCalendar({ timeOff, lastDate, sessions }) {
  const styles = useStyles();
  const { startDate } = timeOff;
  const endDate = getRangeEndDate(timeOff);
  const isOff = (date) => startDate <= date && date <= endDate;

  function renderDay(date) {
    const session = sessions.find(
      (candidate) =>
        candidate.date === date && isActiveSession(candidate) && candidate.durationS > 0,
    );
    return (
      <View key={date} style={styles.day}>
        <Text
          variant="strong"
          color={isOff(date) ? 'onButton' : 'secondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDayOfMonth(date)}
        </Text>
        {session ? (
          <View style={[styles.dot, { backgroundColor: getKindColor(session.kind) }]} />
        ) : null}
      </View>
    );
  }

  function renderWeek(dates) {
    const offDayCount = dates.filter(isOff).length;
    const bandBounds = {
      left: toPercentOfWeek(dates.findIndex(isOff)),
      width: toPercentOfWeek(offDayCount),
    };
    return (
      <Row key={dates[0]}>
        {offDayCount > 0 ? <View style={[styles.band, bandBounds]} /> : null}
        {dates.map(renderDay)}
      </Row>
    );
  }

  return (
    <Stack aria-hidden gap="xs">
      <Row>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text
            key={weekday}
            variant="axis"
            color="secondary"
            align="center"
            style={styles.weekday}
          >
            {getWeekdayNames(weekday).initial}
          </Text>
        ))}
      </Row>
      {listCalendarWeeks(startDate, lastDate).map(renderWeek)}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  weekday: { flex: 1, paddingBottom: spacing.xs },
  day: { flex: 1, height: 42, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.row,
    backgroundColor: colors.button,
  },
  dot: { position: 'absolute', bottom: 2, width: 6, height: 6, borderRadius: radii.pill },
}));
