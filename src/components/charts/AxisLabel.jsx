import { Text } from '../Text';

const CENTERED_LABEL_WIDTH = 80;

/**
 * Text placed over a chart, by its edges or centred on `centerX`.
 *
 * @param {{ children: string, color?: string, centerX?: number, top?: number, bottom?: number, left?: number, right?: number }} props
 */
export function AxisLabel({ children, color = 'secondary', centerX, ...edges }) {
  const centering =
    centerX === undefined
      ? null
      : {
          left: centerX - CENTERED_LABEL_WIDTH / 2,
          width: CENTERED_LABEL_WIDTH,
          textAlign: 'center',
        };
  return (
    <Text
      variant="axis"
      color={color}
      maxFontSizeMultiplier={1.3}
      style={[{ position: 'absolute' }, edges, centering]}
    >
      {children}
    </Text>
  );
}
