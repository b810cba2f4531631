import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radii, spacing } from '../../theme';
import { MAX_LIVE_FONT_SCALE } from './fontScale';
import { LiveText } from './LiveText';

/**
 * A message during a recording.
 *
 * @param {object} props
 * @param {(snapshot: import('../../recording/types').RideSnapshot) => string} props.selectTitle
 * @param {string} props.body
 * @param {import('react').ComponentType} [props.icon]
 * @param {boolean} [props.isWarning]
 * @param {'alert'} [props.role]
 * @param {import('react').ReactNode} [props.children] A button, on the right.
 */
export function NoticeCard({ selectTitle, body, icon, isWarning, role, children }) {
  const styles = useStyles();
  const color = isWarning ? 'caution' : 'accent';
  return (
    <Row gap="md" style={[styles.card, isWarning && styles.warning]}>
      {icon ? <Icon glyph={icon} color={color} size={22} /> : null}
      <Stack fill accessible role={role}>
        <LiveText
          variant="eyebrow"
          color={color}
          maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
          selectText={selectTitle}
        />
        <Text maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} style={styles.body}>
          {body}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 70,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  warning: { backgroundColor: colors.cautionTint },
  body: { lineHeight: 19 },
}));
