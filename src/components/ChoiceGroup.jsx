import { useServices } from '../platform/services';
import { createStylesHook, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Pills of which one is selected.
 *
 * @template T
 * @param {object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {{ value: T, label: string, icon?: import('react').ComponentType }[]} props.options
 * @param {T | null} props.value
 * @param {(value: T) => void} props.onChange
 */
export function ChoiceGroup({ label, options, value, onChange }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'page' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[
              styles.option,
              options.length === 4 && styles.half,
              isSelected && styles.selected,
            ]}
          >
            {option.icon ? <Icon glyph={option.icon} color={color} size={18} /> : null}
            <Text variant="strong" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  // Four options wrap as two even rows rather than three and one.
  half: { flexBasis: '45%' },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
