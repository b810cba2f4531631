import { addDays, getWeekStartDate } from '@peakward/training';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { useState } from 'react';
import { IconButton } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Row, Stack } from '../../src/components/Stack';
import { Stepper } from '../../src/components/Stepper';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import {
  formatDayOfMonth,
  formatFullDate,
  getWeekdayNames,
  WEEKDAYS_FROM_MONDAY,
} from '../../src/format';
import { createStylesHook, radii, spacing } from '../../src/theme';

const GRID_DAY_COUNT = 6 * 7;
const MINUTE_RANGE = { min: 0, max: 24 * 60 - 1 };

const formatMinutes = (minutes) => moment.utc(0).add(minutes, 'minutes').format('HH:mm');

/**
 * Stands in for the system picker, in the shape of the inline one on iOS.
 *
 * @param {import('../../src/platform/services').DatePickerProps} props
 */
export function DatePicker(props) {
  const { mode, value, onChange } = props;
  if (mode === 'date') return <Calendar {...props} />;
  return (
    <Card>
      <Stepper
        label="Time"
        value={moment.duration(value).asMinutes()}
        range={MINUTE_RANGE}
        step={15}
        formatValue={formatMinutes}
        onChange={(minutes) => onChange(formatMinutes(minutes))}
      />
    </Card>
  );
}

function Calendar({ value, minimumDate, maximumDate, onChange, onClose }) {
  const styles = useStyles();
  const [month, setMonth] = useState(value.slice(0, 7));
  const shiftMonth = (count) => setMonth(moment(month).add(count, 'month').format('YYYY-MM'));
  const dates = Array.from({ length: GRID_DAY_COUNT }, (_unused, index) =>
    addDays(getWeekStartDate(`${month}-01`), index),
  );

  function renderDate(date) {
    if (!date.startsWith(month)) return <Stack key={date} style={styles.cell} />;
    const isDisabled = date < minimumDate || date > maximumDate;
    const color = isDisabled ? 'muted' : 'text';
    return (
      <Touchable
        key={date}
        aria-label={formatFullDate(date)}
        disabled={isDisabled}
        onPress={() => {
          onChange(date);
          onClose();
        }}
        style={[styles.cell, styles.day, date === value && styles.selected]}
      >
        <Text color={date === value ? 'onButton' : color}>{formatDayOfMonth(date)}</Text>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Stack fill>
          <Text variant="rowTitle">{moment(month).format('MMMM YYYY')}</Text>
        </Stack>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => shiftMonth(-1)} />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => shiftMonth(1)} />
      </Row>
      <Row wrap>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text key={weekday} variant="axis" color="secondary" align="center" style={styles.cell}>
            {getWeekdayNames(weekday).short}
          </Text>
        ))}
        {dates.map(renderDate)}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: spacing.sm },
  cell: { width: '14.28%' },
  day: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selected: { backgroundColor: colors.button },
}));
