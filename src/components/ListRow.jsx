import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a menu or a list. With `onPress` it is a button and ends in a chevron.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('react').ComponentType} [props.icon]
 * @param {import('react').ReactNode} [props.accessory] Replaces the chevron.
 * @param {() => void} [props.onPress]
 */
export function ListRow({ title, subtitle, icon, accessory, onPress }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const chevron = onPress ? <Icon glyph={ChevronRight} color="secondary" size={18} /> : null;
  return (
    <Container style={styles.row} {...(onPress && { onPress: () => onPress() })}>
      {icon ? (
        <View style={styles.icon}>
          <Icon glyph={icon} color="accent" />
        </View>
      ) : null}
      <Stack fill>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {accessory ?? chevron}
    </Container>
  );
}

/**
 * Puts a hairline between its children.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function List({ children }) {
  const styles = useStyles();
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <View style={styles.divider} /> : null}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  icon: { padding: 10, borderRadius: radii.row, backgroundColor: colors.accentTint },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
