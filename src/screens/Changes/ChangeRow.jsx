import { isActiveSession } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SessionThumbnail } from '../../components/SessionThumbnail';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay } from '../../format';
import { selectRider } from '../../store';
import { spacing } from '../../theme';
import { describeChange, describeChangeReason } from './describeChange';

/**
 * One change: its day, before and after, and the reason. Its children are follow-up actions.
 *
 * @param {{ change: import('@peakward/training').Change, changes: import('@peakward/training').Change[],
 *   isReasonHidden?: boolean, children?: import('react').ReactNode }} props
 */
export function ChangeRow({ change, changes, isReasonHidden = false, children }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const { subject, from, to } = describeChange(change, changes);

  return (
    <Stack role="listitem" gap="xs" style={styles.row}>
      <Text variant="eyebrow" color="secondary">
        {[formatDay(change.date), subject].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="md">
        <Row
          accessible
          fill
          wrap
          aria-label={from ? t('changes.fromTo', { from, to }) : to}
          style={styles.summary}
        >
          {from ? (
            <Text color="secondary">
              <Text color="secondary" style={styles.struck}>
                {from}
              </Text>
              {t('changes.arrow').trimEnd()}
            </Text>
          ) : null}
          <Text variant="strong">{to}</Text>
        </Row>
        {change.after && isActiveSession(change.after) ? (
          <SessionThumbnail session={change.after} />
        ) : null}
      </Row>
      {isReasonHidden ? null : (
        <Text variant="caption" color="secondary">
          {describeChangeReason(change, rider)}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  summary: { columnGap: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
});
