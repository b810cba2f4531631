import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A labelled number. With `term`, a tap opens that glossary entry.
 *
 * @param {{ label: string, value: string, color?: string, term?: string }} props
 */
export function Stat({ label, value, color, term }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = (
    <>
      <Row gap="xs">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {term ? <Icon glyph={Info} color="secondary" size={12} /> : null}
      </Row>
      <Text variant="stat" color={color}>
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
