import { addDays, getWeekStartDate } from '@peakward/training';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { List, ListRow } from '../../components/ListRow';
import { formatDayRange } from '../../format';
import { ChangeRow } from './ChangeRow';

const MAX_UNGROUPED_CHANGE_COUNT = 9;

/**
 * The rows of a diff. A long one is folded by week, with the first week open.
 *
 * @param {object} props
 * @param {import('@peakward/training').Change[]} props.changes In date order.
 * @param {(change: import('@peakward/training').Change) => import('react').ReactNode} [props.renderActions]
 */
export function ChangeList({ changes, renderActions }) {
  const renderRows = (rows) => (
    <List>
      {rows.map((change) => (
        <ChangeRow key={(change.after ?? change.before).id} change={change} changes={changes}>
          {renderActions?.(change)}
        </ChangeRow>
      ))}
    </List>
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
