import { useController } from 'react-hook-form';

/**
 * Connects a control that takes `value`, `onChange` and `error` to the surrounding form.
 *
 * @param {{ name: string, component: import('react').ComponentType, rules?: object }} props
 *   Other props go to the component.
 */
export function FormControl({ name, component: Component, rules, ...props }) {
  const { field, fieldState } = useController({ name, rules });
  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
