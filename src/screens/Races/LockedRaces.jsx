import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LockedState } from '../Paywall/LockedState';

const ICON_BY_BENEFIT = { calendar: CalendarCheck, warmup: Timer, analysis: ChartSpline };

/** What a subscription adds to racing. */
export function LockedRaces() {
  const { t } = useTranslation();
  return (
    <LockedState
      feature="races"
      icon={Flag}
      title={t('races.locked.title')}
      body={t('races.locked.body')}
    >
      <Stack gap="md">
        {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
          <Row key={benefit} gap="md">
            <Icon glyph={icon} color="good" />
            <Stack fill>
              <Text>{t(`races.locked.benefits.${benefit}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </LockedState>
  );
}
