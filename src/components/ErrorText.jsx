import { Text } from './Text';

/**
 * Why the last action failed, beside the control that started it.
 *
 * @param {{ children: string }} props
 */
export function ErrorText({ children }) {
  return (
    <Text role="alert" variant="label" color="danger">
      {children}
    </Text>
  );
}
