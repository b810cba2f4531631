import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * The header of a tab. Its children are the buttons on the right.
 *
 * @param {{ eyebrow: string, title: string, children?: import('react').ReactNode }} props
 */
export function TabHeader({ eyebrow, title, children }) {
  return (
    <Stack>
      <Text variant="eyebrow" color="secondary">
        {eyebrow}
      </Text>
      <Row gap="xs" justify="space-between" wrap>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Row gap="sm">{children}</Row>
      </Row>
    </Stack>
  );
}

/**
 * The header of a pushed screen.
 *
 * @param {{ title: string, onBack: () => void, action?: import('react').ReactNode }} props
 */
export function BackHeader({ title, onBack, action }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <Text
        variant="eyebrow"
        color="secondary"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, action: { width: TOUCH_TARGET_SIZE } });
