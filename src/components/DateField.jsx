import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatFullDate } from '../format';
import { useServices } from '../platform/services';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Shows a date or a time, and opens the system picker on a tap.
 *
 * @param {Omit<import('../platform/services').DatePickerProps, 'onClose'> & { label: string, hint?: string, error?: string }} props
 */
export function DateField({ label, hint, error, mode = 'date', value, ...pickerProps }) {
  const styles = useFieldStyles();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const displayValue = mode === 'date' ? formatFullDate(value) : value;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${displayValue}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
      >
        <Row
          gap="sm"
          justify="space-between"
          style={[styles.box, isOpen && styles.focused, error && styles.invalid]}
        >
          <Text variant="input">{displayValue}</Text>
          <Icon glyph={mode === 'date' ? Calendar : Clock} color="secondary" />
        </Row>
      </Touchable>
      {isOpen ? (
        <DatePicker mode={mode} value={value} onClose={() => setIsOpen(false)} {...pickerProps} />
      ) : null}
    </Field>
  );
}
