import { RACE_TYPES } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../platform/services';
import { createStylesHook, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';

/** @import { EventFilters } from './eventFilters' */

const SHORT_EVENT_S = 3600;

/**
 * The calendar's filters, each switched on and off by a tap.
 *
 * @param {{ filters: EventFilters, categories: string[], onChange: (filters: EventFilters) => void }} props
 */
export function FilterChips({ filters, categories, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const createChip = (field, value, key) => ({
    field,
    value,
    label: t(`races.calendar.filters.${key}`, { category: value }),
  });
  const chips = [
    createChip('isFitting', true, 'fits'),
    ...RACE_TYPES.map((type) => createChip('type', type, type)),
    createChip('maxDurationS', SHORT_EVENT_S, 'short'),
    ...categories.map((category) => createChip('category', category, 'category')),
  ];

  function toggleFilter(field, value) {
    haptics.playSelection();
    onChange({ ...filters, [field]: filters[field] === value ? null : value });
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('races.calendar.filters.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ field, value, label }) => {
        const isOn = filters[field] === value;
        return (
          <Touchable
            key={label}
            role="checkbox"
            aria-checked={isOn}
            onPress={() => toggleFilter(field, value)}
            style={styles.target}
          >
            <View style={[styles.chip, isOn && styles.selected]}>
              <Text variant="label" color={isOn ? 'page' : 'text'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
