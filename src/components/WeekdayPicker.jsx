import { View } from 'react-native';
import { getWeekdayNames, WEEKDAYS_FROM_MONDAY } from '../format';
import { useServices } from '../platform/services';
import { createStylesHook, radii, TOUCH_TARGET_SIZE } from '../theme';
import { Field } from './Field';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Seven toggles, Monday first.
 *
 * @param {{ value: number[], onChange: (weekdays: number[]) => void, error?: string }} props
 */
export function WeekdayPicker({ value, onChange, error }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleWeekday(weekday) {
    haptics.playSelection();
    onChange(
      value.includes(weekday)
        ? value.filter((other) => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Field error={error}>
      <Row justify="space-between">
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = value.includes(weekday);
          const names = getWeekdayNames(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={names.long}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
            >
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text variant="strong" color={isSelected ? 'page' : 'text'}>
                  {names.initial}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text },
}));
