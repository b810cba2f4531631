import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * A number with minus and plus buttons.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {number} props.value
 * @param {(value: number) => void} props.onChange
 * @param {{ min: number, max: number }} props.range
 * @param {number} [props.step]
 * @param {(value: number) => string} [props.formatValue]
 * @param {'display' | 'stat' | 'heading'} [props.variant] Size of the number.
 */
export function Stepper({
  label,
  value,
  onChange,
  range,
  step = 1,
  formatValue = String,
  variant = 'stat',
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  // A value between steps, such as 50 minutes with a step of 15, moves to the next multiple.
  const lowerValue = Math.max(range.min, (Math.ceil(value / step) - 1) * step);
  const higherValue = Math.min(range.max, (Math.floor(value / step) + 1) * step);

  function changeValue(nextValue) {
    haptics.playSelection();
    onChange(nextValue);
  }

  return (
    <Row gap="sm">
      <Stack fill accessible aria-live="polite">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant={variant}>{formatValue(value)}</Text>
      </Stack>
      <IconButton
        variant="secondary"
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => changeValue(lowerValue)}
      />
      <IconButton
        variant="secondary"
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => changeValue(higherValue)}
      />
    </Row>
  );
}
