import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The value is large already, and three must fit across a 360-point screen. */
const MAX_VALUE_FONT_SCALE = 1.1;

/**
 * A labelled number. With `term`, a tap opens that glossary entry. `dotColor` ties it to a chart's line.
 *
 * @param {{ label: string, value: string, color?: string, dotColor?: string, term?: string }} props
 */
export function Stat({ label, value, color, dotColor, term }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const content = (
    <>
      <Row gap="xs">
        {dotColor ? <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} /> : null}
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {term ? <Icon glyph={Info} color="secondary" size={12} /> : null}
      </Row>
      <Text variant="stat" color={color} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
        {value}
      </Text>
    </>
  );
  if (!term) return <View accessible>{content}</View>;
  return (
    <Touchable
      accessibilityHint={t('glossary.hint')}
      onPress={() => navigation.navigate('Glossary', { term })}
    >
      {content}
    </Touchable>
  );
}

/** @param {{ children: import('react').ReactNode }} props */
export function StatRow({ children }) {
  return (
    <Row gap="md" align="flex-start" justify="space-between" wrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: 4 } });
