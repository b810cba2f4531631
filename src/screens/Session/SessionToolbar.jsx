import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { useExportAction, useSendAction } from './useDeliveryActions';
import { useSessionActions } from './useSessionActions';

/** Above this, the words of four labels overflow a 360-point screen. */
const MAX_LABEL_FONT_SCALE = 1.3;

/**
 * The ways to change an open session or take it to another device.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function SessionToolbar({ session }) {
  const styles = useStyles();
  const { adjust, skip } = useSessionActions(session);
  const { sendAction, errorMessage } = useSendAction(session);
  const exportAction = useExportAction(session.id);
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <ToolbarButton {...adjust} />
        <ToolbarButton {...skip} />
        <ToolbarButton {...sendAction} />
        <ToolbarButton {...exportAction} />
      </Row>
      {errorMessage ? (
        <View style={styles.error}>
          <ErrorText>{errorMessage}</ErrorText>
        </View>
      ) : null}
    </Card>
  );
}

function ToolbarButton({ icon, label, isBusy, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={styles.button}>
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon glyph={icon} color="accent" />
        )}
      </View>
      <Text variant="label" align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  error: { paddingHorizontal: spacing.md },
  button: { flex: 1, alignItems: 'center', gap: 6 },
  icon: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
