import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { darkColors, radii, spacing } from '../../theme';
import { getInitial } from './riderText';

const AVATAR_SIZE = 36;

/**
 * A rider in a list. Its children go on the right.
 *
 * @param {{ name: string, color: string, subtitle?: string, children?: import('react').ReactNode }} props
 */
export function RiderRow({ name, color, subtitle, children }) {
  return (
    <Row gap="md" style={styles.row}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: color }]}>
        <Text variant="rowTitle" maxFontSizeMultiplier={1} style={styles.initial}>
          {getInitial(name)}
        </Text>
      </View>
      <Stack fill>
        <Text variant="rowTitle" numberOfLines={1}>
          {name}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.xs },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  initial: { color: darkColors.page },
});
