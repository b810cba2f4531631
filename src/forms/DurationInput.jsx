import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../components/ErrorText';
import { TextField } from '../components/Field';
import { Row, Stack } from '../components/Stack';
import { parseDuration, splitDuration } from './parseDuration';

const MAX_LENGTH_BY_PART = { hours: 2, minutes: 3, seconds: 2 };

/**
 * A time to the second, typed as hours, minutes and seconds and held by the form in seconds.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {(durationS: number, values: object) => true | string} props.check Gets a time above 0.
 */
export function DurationInput({ name, check }) {
  const { t } = useTranslation();

  function validateDuration(durationS, values) {
    if (Number.isNaN(durationS)) return t('running.time.invalid');
    return durationS ? check(durationS, values) : t('running.time.required');
  }

  const { field, fieldState } = useController({ name, rules: { validate: validateDuration } });
  const [parts, setParts] = useState(() => splitDuration(field.value));

  function changePart(part, text) {
    const nextParts = { ...parts, [part]: text };
    setParts(nextParts);
    field.onChange(parseDuration(nextParts));
  }

  // The error is above the inputs, as a small screen may end just below the focused one.
  return (
    <Stack gap="sm">
      {fieldState.error ? <ErrorText>{fieldState.error.message}</ErrorText> : null}
      <Row gap="sm" align="flex-start">
        {Object.entries(MAX_LENGTH_BY_PART).map(([part, maxLength]) => (
          <Stack key={part} fill>
            <TextField
              // The form focuses an invalid field, which scrolls it into view.
              ref={part === 'minutes' ? field.ref : undefined}
              label={t(`running.time.${part}`)}
              placeholder="0"
              inputMode="numeric"
              returnKeyType="done"
              maxLength={maxLength}
              value={parts[part]}
              onChangeText={(text) => changePart(part, text)}
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
