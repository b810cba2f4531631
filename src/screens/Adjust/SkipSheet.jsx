import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../components/ListRow';
import { useReplan } from '../../hooks/useReplan';
import { SessionSheet } from './SessionSheet';
import { useRouteSession } from './useRouteSession';

/**
 * The reasons not to ride a session.
 *
 * @param {{ navigation: object }} props
 */
export function SkipSheet({ navigation }) {
  const { t } = useTranslation();
  const session = useRouteSession();
  const replan = useReplan({ closes: 'sheet' });

  return (
    <SessionSheet session={session} title={t('adjust.skipTitle')}>
      <List>
        <ListRow
          icon={CalendarX}
          title={t('adjust.skip')}
          subtitle={t('adjust.skipHint')}
          onPress={() => replan({ type: 'skipSession', sessionId: session.id })}
        />
        <ListRow
          icon={Thermometer}
          title={t('illness.report')}
          subtitle={t('illness.reportHint')}
          onPress={() => navigation.replace('Illness')}
        />
        <ListRow
          icon={Plane}
          title={t('timeOff.add')}
          subtitle={t('timeOff.addHint')}
          onPress={() => navigation.replace('TimeOff', { startDate: session.date })}
        />
      </List>
    </SessionSheet>
  );
}
