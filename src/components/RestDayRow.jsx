import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/**
 * A day without sessions in a day list. Its children sit at the right edge.
 *
 * @param {{ label: string, children?: import('react').ReactNode }} props
 */
export function RestDayRow({ label, children }) {
  return (
    <Row gap="sm" justify="space-between" style={styles.row}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET_SIZE, paddingLeft: 14 } });
