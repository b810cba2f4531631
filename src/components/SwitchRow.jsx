import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';

/**
 * A row that switches a setting on or off.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('react').ComponentType} [props.icon]
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.isDisabled]
 */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.muted, true: colors.button }}
      thumbColor={colors.onButton}
      activeThumbColor={colors.onButton}
    />
  );
  return <ListRow {...rowProps} accessory={control} />;
}
