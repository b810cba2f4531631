import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { selectSport } from '../../store';
import { GroupRideRow } from '../GroupRide/GroupRideRow';
import { useCurrentGroupRide } from '../GroupRide/useCurrentGroupRide';

const MARK_DONE_ROW = {
  titleKey: 'session.markDone',
  hintKey: 'today.markDoneHint',
  icon: Check,
  routeName: 'AddRide',
};

const SESSION_ROWS_BY_SPORT = {
  cycle: [
    {
      titleKey: 'outdoor.title.cycle',
      hintKey: 'today.outdoorsHint',
      icon: MapPin,
      routeName: 'OutdoorSetup',
    },
    MARK_DONE_ROW,
  ],
  run: [MARK_DONE_ROW],
};

const FREE_ROWS_BY_SPORT = {
  cycle: [
    { titleKey: 'indoor.freeRide', icon: Bike, routeName: 'RideSetup' },
    { titleKey: 'running.outdoorRide', icon: Route, routeName: 'OutdoorSetup' },
  ],
  run: [{ titleKey: 'running.freeRun', icon: Footprints, routeName: 'OutdoorSetup' }],
};

/**
 * The other ways to complete today's session, then the ways to train outside the plan.
 *
 * @param {{ sessionId?: string, isSessionOnly?: boolean }} props Without `sessionId` it lists only
 *   the latter, and with `isSessionOnly` only the former.
 */
export function OtherWaysSection({ sessionId, isSessionOnly = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sport = useSelector(selectSport);
  const groupRide = useCurrentGroupRide();
  const hasGroupRideRow = !isSessionOnly && (sport === 'cycle' || Boolean(groupRide));

  const renderRow = ({ titleKey, hintKey = `${titleKey}Hint`, icon, routeName }, params) => (
    <ListRow
      key={titleKey}
      icon={icon}
      title={t(titleKey)}
      subtitle={t(hintKey)}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );

  return (
    <Section title={t('today.otherWays')}>
      <Card isFlush>
        <List>
          {sessionId
            ? SESSION_ROWS_BY_SPORT[sport].map((row) => renderRow(row, { sessionId }))
            : null}
          {isSessionOnly ? null : FREE_ROWS_BY_SPORT[sport].map((row) => renderRow(row))}
          {hasGroupRideRow ? <GroupRideRow ride={groupRide} /> : null}
        </List>
      </Card>
    </Section>
  );
}
