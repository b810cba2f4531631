import { addDays, getWeekStartDate } from '@peakward/training';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../components/Icon';
import { List, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDayRange } from '../../format';
import { selectRider } from '../../store';
import { spacing } from '../../theme';
import { ChangeRow } from './ChangeRow';
import { describeChangeReason } from './describeChange';

const MAX_UNGROUPED_CHANGE_COUNT = 9;
/** From this many rows with one reason, as after a rebuild, the reason is given once above them. */
const MIN_SHARED_REASON_ROW_COUNT = 3;

/**
 * The rows of a diff. A long one is folded by week, with the first week open.
 *
 * @param {object} props
 * @param {import('@peakward/training').Change[]} props.changes In date order.
 * @param {(change: import('@peakward/training').Change) => import('react').ReactNode} [props.renderActions]
 */
export function ChangeList({ changes, renderActions }) {
  const renderRows = (rows) => (
    <ChangeRows rows={rows} changes={changes} renderActions={renderActions} />
  );
  if (changes.length <= MAX_UNGROUPED_CHANGE_COUNT) return renderRows(changes);

  const startDates = [...new Set(changes.map((change) => getWeekStartDate(change.date)))];
  return (
    <List>
      {startDates.map((startDate, index) => (
        <WeekGroup
          key={startDate}
          startDate={startDate}
          changes={changes.filter((change) => getWeekStartDate(change.date) === startDate)}
          isInitiallyOpen={index === 0}
          renderRows={renderRows}
        />
      ))}
    </List>
  );
}

function ChangeRows({ rows, changes, renderActions }) {
  const rider = useSelector(selectRider);
  const reasonTexts = rows.map((change) => describeChangeReason(change, rider));
  const isReasonShared =
    rows.length >= MIN_SHARED_REASON_ROW_COUNT && new Set(reasonTexts).size === 1;
  return (
    <View>
      {isReasonShared ? <Text style={styles.sharedReason}>{reasonTexts[0]}</Text> : null}
      <List>
        {rows.map((change) => (
          <ChangeRow
            key={(change.after ?? change.before).id}
            change={change}
            changes={changes}
            isReasonHidden={isReasonShared}
          >
            {renderActions?.(change)}
          </ChangeRow>
        ))}
      </List>
    </View>
  );
}

function WeekGroup({ startDate, changes, isInitiallyOpen, renderRows }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View>
      <ListRow
        title={formatDayRange(startDate, addDays(startDate, 6))}
        subtitle={t('changes.count', { count: changes.length })}
        accessory={<Icon glyph={isOpen ? ChevronUp : ChevronDown} color="secondary" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen ? renderRows(changes) : null}
    </View>
  );
}

const styles = StyleSheet.create({ sharedReason: { paddingVertical: spacing.xs } });
