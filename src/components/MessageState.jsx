import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/**
 * An empty, error or offline state. Its children are the actions that lead out of it.
 *
 * @param {{ icon: import('react').ComponentType, title: string, body: string, children?: import('react').ReactNode }} props
 */
export function MessageState({ icon, title, body, children }) {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.container}>
      <View style={styles.icon}>
        <Icon glyph={icon} color="accent" size={32} />
      </View>
      <Stack gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {body}
        </Text>
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: spacing.xs },
  icon: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.accentTint },
}));
