import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TextField } from '../components/Field';
import { formatNumber, fromDisplayUnit, getUnitLabel, toDisplayUnit } from '../format';
import { selectRider } from '../store';
import { parseNumber } from './parseNumber';

/**
 * A number typed in the rider's units and held by the form in stored units.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {string} props.label
 * @param {import('../format/units').Measure} props.measure
 * @param {{ min: number, max: number }} props.range In stored units.
 * @param {boolean} [props.isOptional]
 * @param {string} [props.hint]
 * @param {(value: number, values: object) => true | string} [props.check] A further rule.
 */
export function NumberInput({ name, label, measure, range, isOptional = false, hint, check }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const unit = getUnitLabel(measure, units);
  const toDisplay = (storedValue) => toDisplayUnit(storedValue, measure, units);

  function checkRange(value) {
    const isValid = value === null ? isOptional : value >= range.min && value <= range.max;
    const min = formatNumber(Math.ceil(toDisplay(range.min)));
    const max = formatNumber(Math.floor(toDisplay(range.max)));
    return isValid || t('form.outOfRange', { min, max, unit });
  }

  const { field, fieldState } = useController({
    name,
    rules: { validate: { range: checkRange, ...(check && { check }) } },
  });
  const [text, setText] = useState(
    Number.isFinite(field.value) ? String(Number(toDisplay(field.value).toFixed(1))) : '',
  );

  function changeText(nextText) {
    setText(nextText);
    const typedValue = parseNumber(nextText, toDisplay(range.max));
    field.onChange(typedValue === null ? null : fromDisplayUnit(typedValue, measure, units));
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      unit={unit}
      hint={hint}
      error={fieldState.error?.message}
      placeholder={isOptional ? t('form.optional') : undefined}
      inputMode="decimal"
      returnKeyType="done"
      value={text}
      onChangeText={changeText}
      onBlur={field.onBlur}
    />
  );
}
