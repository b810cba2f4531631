import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components/Icon';
import { List } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tickChecklistItem } from '../../store/coachActions';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';

/**
 * @param {object} props
 * @param {import('../../store/coachSlice').FeedMessage} props.message A briefing.
 * @param {{ item: string, label: string }[]} props.entries
 */
export function Checklist({ message: { key, checkedItems }, entries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const checkedCount = entries.filter(({ item }) => checkedItems.includes(item)).length;

  function renderEntry({ item, label }) {
    const isChecked = checkedItems.includes(item);
    return (
      <Touchable
        key={item}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => dispatch(tickChecklistItem({ key, item, isChecked: !isChecked }))}
        style={styles.row}
      >
        <Icon
          glyph={isChecked ? CircleCheck : Circle}
          color={isChecked ? 'good' : 'secondary'}
          size={24}
        />
        <Text color={isChecked ? 'secondary' : 'text'} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary">
        {t('coachFeed.briefing.progress', { checkedCount, itemCount: entries.length })}
      </Text>
      <ProgressBar share={checkedCount / entries.length} tint={colors.good} />
      <List>{entries.map(renderEntry)}</List>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
