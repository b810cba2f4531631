import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, spacing } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const TOP_GAP = 40;

// The library remounts a footer whose component changes identity, so its content goes by context.
const FooterContext = createContext(null);

/**
 * A draggable sheet that covers its parent, open for as long as it is mounted.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.eyebrow]
 * @param {string} [props.body]
 * @param {import('react').ReactNode} [props.children]
 * @param {import('react').ReactNode} [props.footer] Buttons that stay visible while the content scrolls.
 * @param {() => void} props.onClose Called when the rider drags it away, taps outside or goes back.
 */
export function Sheet({ title, eyebrow, body, children, footer, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.md + (footer ? footerHeight : insets.bottom);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <FooterContext value={{ footer, setFooterHeight }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + TOP_GAP}
          style={{ marginLeft: insets.left, marginRight: insets.right }}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          footerComponent={footer ? Footer : undefined}
          handleIndicatorStyle={styles.handle}
          onClose={() => onClose()}
        >
          <BottomSheetScrollView>
            <Stack gap="lg" style={[styles.content, { paddingBottom }]}>
              <Stack gap="xs">
                {eyebrow ? (
                  <Text variant="eyebrow" color="secondary">
                    {eyebrow}
                  </Text>
                ) : null}
                <Text role="heading" variant="headline">
                  {title}
                </Text>
                {body ? <Text color="secondary">{body}</Text> : null}
              </Stack>
              {children}
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </View>
  );
}

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Footer(props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { footer, setFooterHeight } = useContext(FooterContext);
  return (
    <BottomSheetFooter {...props}>
      <Row
        gap="sm"
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {footer}
      </Row>
    </BottomSheetFooter>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: { width: 40, height: 5, backgroundColor: colors.track },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, backgroundColor: colors.card },
}));
