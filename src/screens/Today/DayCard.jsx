import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { spacing } from '../../theme';

/**
 * What kind of day this is, with its buttons as children.
 *
 * @param {{ icon: import('react').ComponentType, title: string, body: string, children: import('react').ReactNode }} props
 */
export function DayCard({ icon, title, body, children }) {
  return (
    <Card isFlush>
      <ListRow icon={icon} title={title} subtitle={body} />
      <Row gap="sm" wrap style={styles.actions}>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: spacing.md } });
