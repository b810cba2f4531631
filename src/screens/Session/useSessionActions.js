import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectSport } from '../../store';

const START_BY_SPORT = {
  cycle: { labelKey: 'indoor.rideIndoors', routeName: 'RideSetup' },
  run: { labelKey: 'running.start', routeName: 'OutdoorSetup' },
};

/**
 * @param {import('@peakward/training').Session} session
 * @returns {Record<'start' | 'markDone' | 'adjust' | 'skip', import('./useDeliveryActions').Action>}
 *   `getSessionPermissions` decides which of them to show.
 */
export function useSessionActions(session) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const start = START_BY_SPORT[useSelector(selectSport)];
  const markDoneKey = isOpenSession(session) ? 'session.markDone' : 'session.rodeAfterAll';

  const createAction = (icon, labelKey, routeName) => ({
    icon,
    label: t(labelKey),
    onPress: () => navigation.navigate(routeName, { sessionId: session.id }),
  });

  return {
    start: createAction(Play, start.labelKey, start.routeName),
    markDone: createAction(Check, markDoneKey, 'AddRide'),
    adjust: createAction(SlidersHorizontal, 'session.adjust', 'Adjust'),
    skip: createAction(CalendarX, 'session.skipOrIll', 'Skip'),
  };
}
