import X from 'lucide-react-native/icons/x';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { List } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { formatDuration, getWeekdayNames, WEEKDAYS_FROM_MONDAY } from '../../format';
import { spacing } from '../../theme';
import { STEPS_BY_SPORT } from './stepsBySport';

const LIMIT_RANGE_S = { min: 1800, max: 12 * 3600 };
const LIMIT_STEP_S = 900;

const isWeekend = (weekday) => weekday === 0 || weekday === 6;

/** An optional longest ride for each available day. */
export function DayLimitFields() {
  const { t } = useTranslation();
  const { firstDayLimitS } = STEPS_BY_SPORT[useWatch({ name: 'sport' })];
  const availableDays = useWatch({ name: 'availableDays' });
  const { value: limits, onChange } = useController({ name: 'maxDurationSByWeekday' }).field;

  const setLimit = (weekday, durationS) => onChange({ ...limits, [weekday]: durationS });
  function removeLimit(weekday) {
    const { [weekday]: _removed, ...otherLimits } = limits;
    onChange(otherLimits);
  }

  function renderDay(weekday) {
    const day = getWeekdayNames(weekday).long;
    if (limits[weekday]) {
      return (
        <Row key={weekday} gap="xs" style={styles.row}>
          <Stack fill>
            <Stepper
              variant="heading"
              label={day}
              value={limits[weekday]}
              range={LIMIT_RANGE_S}
              step={LIMIT_STEP_S}
              formatValue={formatDuration}
              onChange={(durationS) => setLimit(weekday, durationS)}
            />
          </Stack>
          <IconButton
            icon={X}
            label={t('form.removeLimit', { day })}
            onPress={() => removeLimit(weekday)}
          />
        </Row>
      );
    }
    return (
      <Row key={weekday} gap="sm" style={styles.row}>
        <Stack fill>
          <Text variant="caption" color="secondary">
            {day}
          </Text>
          <Text variant="heading">{t('form.noLimit')}</Text>
        </Stack>
        <Button
          isCompact
          variant="tinted"
          label={t('form.setLimit')}
          accessibilityLabel={t('form.setLimitFor', { day })}
          onPress={() =>
            setLimit(weekday, isWeekend(weekday) ? firstDayLimitS.weekend : firstDayLimitS.weekday)
          }
        />
      </Row>
    );
  }

  return (
    <Card isFlush>
      <List>
        {WEEKDAYS_FROM_MONDAY.filter((weekday) => availableDays.includes(weekday)).map(renderDay)}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
