import { Pressable } from 'react-native';

const PRESSED_OPACITY = 0.65;

/**
 * The base of every control: a button role and visible feedback while pressed.
 *
 * @param {import('react-native').PressableProps} props
 */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
