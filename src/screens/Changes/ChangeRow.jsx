import { isActiveSession } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { describeReason } from '../../coach';
import { SessionThumbnail } from '../../components/SessionThumbnail';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay } from '../../format';
import { selectRider } from '../../store';
import { spacing } from '../../theme';
import { describeChange } from './describeChange';

/**
 * One change: its day, before and after, and the reason. Its children are follow-up actions.
 *
 * @param {{ change: import('@peakward/training').Change, changes: import('@peakward/training').Change[], children?: import('react').ReactNode }} props
 */
export function ChangeRow({ change, changes, children }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const { subject, from, to } = describeChange(change, changes);

  return (
    <Stack role="listitem" gap="xs" style={styles.row}>
      <Row gap="md">
        <Stack gap="xs" fill>
          <Text variant="eyebrow" color="secondary">
            {[formatDay(change.date), subject].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="strong" aria-label={from ? t('changes.fromTo', { from, to }) : to}>
            {from ? (
              <Text color="secondary">
                <Text color="secondary" style={styles.struck}>
                  {from}
                </Text>
                {t('changes.arrow')}
              </Text>
            ) : null}
            {to}
          </Text>
        </Stack>
        {change.after && isActiveSession(change.after) ? (
          <SessionThumbnail session={change.after} />
        ) : null}
      </Row>
      <Text variant="caption" color="secondary">
        {change.isMissedTwice ? t('changes.missedTwice') : describeReason(change.reason, rider)}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  struck: { textDecorationLine: 'line-through' },
});
