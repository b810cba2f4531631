import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStylesHook, radii, spacing, typography, useTheme } from '../theme';
import { ErrorText } from './ErrorText';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * A label above a control, with its error or hint below.
 *
 * @param {{ label?: string, hint?: string, error?: string, children: import('react').ReactNode }} props
 */
export function Field({ label, hint, error, children }) {
  return (
    <Stack gap="sm">
      {label ? (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/**
 * @param {import('react-native').TextInputProps & { label: string, unit?: string, hint?: string, error?: string }} props
 */
export function TextField({ label, unit, hint, error, onBlur, style, ...inputProps }) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          aria-label={unit ? `${label}, ${unit}` : label}
          placeholderTextColor={colors.secondary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, !inputProps.value && styles.placeholder, style]}
          {...inputProps}
        />
        {unit ? <Text color="secondary">{unit}</Text> : null}
      </Row>
    </Field>
  );
}

/** The box that text and date fields share. */
export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radii.row,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { fontFamily: typography.body.fontFamily },
}));
