import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bike from 'lucide-react-native/icons/bike';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatDay } from '../../format';
import { spacing } from '../../theme';
import { describeCause } from '../Changes/describeCause';

const ICON_BY_CAUSE_TYPE = {
  addSession: Plus,
  addTimeOff: Plane,
  changeSettings: SlidersHorizontal,
  createPlan: Flag,
  deleteActivity: Bike,
  moveSession: ArrowLeftRight,
  reduceIntensity: Feather,
  reportIllness: Thermometer,
  restoreVersion: Undo,
  saveActivity: Bike,
  shortenSession: Timer,
  skipSession: CalendarX,
};

/** @param {{ version: import('../../api').Schemas['PlanVersionSummary'], onPress: () => void }} props */
export function VersionRow({ version: { version, appliedOn, cause, changeCount }, onPress }) {
  const { t } = useTranslation();
  const details = [
    formatDay(appliedOn),
    t('history.version', { version }),
    changeCount > 0 ? t('changes.count', { count: changeCount }) : null,
  ];
  return (
    <Card isFlush style={styles.card}>
      <ListRow
        icon={ICON_BY_CAUSE_TYPE[cause.type] ?? CalendarSync}
        title={describeCause(cause)}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm, paddingVertical: 0 } });
