import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import ListFilter from 'lucide-react-native/icons/list-filter';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DayCard } from '../Today/DayCard';

const ICON_BY_STATE = {
  unlinked: Link,
  expired: Link,
  notConfigured: Flag,
  offline: WifiOff,
  failed: CloudAlert,
  empty: CalendarOff,
  filtered: ListFilter,
};

/**
 * Why a day shows no events, and what to do. A race can always be added by hand.
 *
 * @param {object} props
 * @param {keyof typeof ICON_BY_STATE} props.state
 * @param {string} props.date
 * @param {string} [props.platformName]
 * @param {string} [props.body] Replaces the state's own text.
 * @param {() => void} [props.onAction] Leads out of the state.
 * @param {boolean} [props.isBusy]
 */
export function CalendarNotice({ state, date, platformName, body, onAction, isBusy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const translatePart = (part) => t(`races.calendar.states.${state}.${part}`, { platformName });
  return (
    <DayCard
      icon={ICON_BY_STATE[state]}
      title={translatePart('title')}
      body={body ?? translatePart('body')}
    >
      {onAction ? (
        <Button
          fill
          isCompact
          variant="tinted"
          label={translatePart('action')}
          isBusy={isBusy}
          onPress={onAction}
        />
      ) : null}
      <Button
        fill
        isCompact
        variant={onAction ? 'secondary' : 'tinted'}
        label={t('races.calendar.byHand')}
        onPress={() => navigation.navigate('AddRace', { date })}
      />
    </DayCard>
  );
}
