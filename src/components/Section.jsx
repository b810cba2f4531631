import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/**
 * Cards under a small heading.
 *
 * @param {{ title: string, children: import('react').ReactNode }} props
 */
export function Section({ title, children }) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="eyebrow" color="secondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
