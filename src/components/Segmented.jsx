import { createStylesHook, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A compact switch between views.
 *
 * @param {{ label: string, options: { value: string, label: string }[], value: string, onChange: (value: string) => void }} props
 */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.hairline },
  segment: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.hairline,
  },
  selected: { backgroundColor: colors.card },
}));
