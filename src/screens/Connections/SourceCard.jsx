import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** @typedef {Parameters<typeof Button>[0]} ButtonProps */

/**
 * A source of data: a button that connects it or, once connected, its status and actions.
 *
 * @param {object} props
 * @param {import('react').ComponentType} props.icon
 * @param {string} props.name
 * @param {string} props.subtitle
 * @param {Parameters<typeof Badge>[0] | null} props.status Null while it is not connected.
 * @param {string | null} props.problemText Why no data arrives.
 * @param {string | null} [props.errorText] Why the last action failed.
 * @param {ButtonProps} props.connectAction
 * @param {ButtonProps} props.syncAction
 * @param {ButtonProps} props.disconnectAction
 */
export function SourceCard({
  icon,
  name,
  subtitle,
  status,
  problemText,
  errorText,
  connectAction,
  syncAction,
  disconnectAction,
}) {
  return (
    <Card isFlush role="group" aria-label={name}>
      <ListRow
        icon={icon}
        title={name}
        subtitle={subtitle}
        accessory={
          status ? <Badge {...status} /> : <Button isCompact variant="tinted" {...connectAction} />
        }
      />
      {status || problemText || errorText ? (
        <Stack gap="sm" style={styles.details}>
          {problemText ? (
            <Text variant="caption" color="caution">
              {problemText}
            </Text>
          ) : null}
          {errorText ? <ErrorText>{errorText}</ErrorText> : null}
          {status ? (
            <Row gap="sm" wrap>
              <Button fill isCompact variant="tinted" {...syncAction} />
              <Button isCompact variant="secondary" {...disconnectAction} />
            </Row>
          ) : null}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: spacing.md } });
