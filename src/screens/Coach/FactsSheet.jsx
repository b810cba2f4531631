import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { List } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { listFactGroups } from './listFactGroups';
import { describeMessage } from './messageText';
import { useMessageRider } from './useMessageRider';

/**
 * The facts that a message was built from.
 *
 * @param {{ navigation: object, route: { params: { message: object } } }} props
 */
export function FactsSheet({ navigation, route }) {
  const { t } = useTranslation();
  const { message } = route.params;
  const rider = useMessageRider(message);
  return (
    <Sheet
      eyebrow={t('coachFeed.numbers.eyebrow')}
      title={describeMessage(message, rider).title}
      body={t('coachFeed.numbers.body')}
      onClose={navigation.goBack}
      footer={
        <Button fill variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
      }
    >
      {listFactGroups(message.facts, rider).map(({ title, rows }, groupIndex) => (
        <Stack key={groupIndex}>
          {title ? (
            <Text role="heading" variant="eyebrow" color="accent">
              {title}
            </Text>
          ) : null}
          <List>
            {rows.map(({ label, value }, rowIndex) => (
              <Row key={rowIndex} accessible gap="md" style={styles.row}>
                <Text color="secondary" style={styles.label}>
                  {label}
                </Text>
                <Text variant="strong">{value}</Text>
              </Row>
            ))}
          </List>
        </Stack>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm }, label: { flex: 1 } });
