import { Text } from '../../components/Text';
import { tabularFigures } from '../../theme';
import { useRideValue } from './RideContext';

/**
 * A live value. It subscribes by itself, so that nothing around it re-renders when it changes.
 *
 * @param {Parameters<typeof Text>[0] & {
 *   selectText: (snapshot: import('../../recording/types').RideSnapshot) => string | number | null
 * }} props
 */
export function LiveText({ selectText, style, ...props }) {
  const text = useRideValue(selectText);
  return (
    <Text style={[tabularFigures, style]} {...props}>
      {text}
    </Text>
  );
}
