import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';
import { selectSport } from '../../store';

const ROWS_BY_SPORT = {
  cycle: [
    { textKey: 'indoor.freeRide', icon: Bike, routeName: 'RideSetup' },
    { textKey: 'running.outdoorRide', icon: MapPin, routeName: 'OutdoorSetup' },
  ],
  run: [{ textKey: 'running.freeRun', icon: Footprints, routeName: 'OutdoorSetup' }],
};

/** The ways to record a ride or a run that is not in the plan. */
export function FreeSessionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sport = useSelector(selectSport);
  return (
    <Card isFlush>
      <List>
        {ROWS_BY_SPORT[sport].map(({ textKey, icon, routeName }) => (
          <ListRow
            key={textKey}
            icon={icon}
            title={t(textKey)}
            subtitle={t(`${textKey}Hint`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </List>
    </Card>
  );
}
