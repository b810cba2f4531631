import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TipList } from '../../components/TipList';
import { selectIsAdaptationLocked } from '../../store';
import { LockedState } from '../Paywall/LockedState';
import { SyncStatus } from '../Today/SyncStatus';
import { Feed } from './Feed';

const ICON_BY_BENEFIT = { reviews: CalendarCheck, answers: Lightbulb, briefing: Flag };

function LockedCoach() {
  const { t } = useTranslation();
  return (
    <>
      <LockedState
        feature="coach"
        icon={MessageSquareText}
        title={t('coachFeed.locked.title')}
        body={t('coachFeed.locked.body')}
      />
      <Card isFlush>
        <TipList textKey="coachFeed.locked" iconByTip={ICON_BY_BENEFIT} />
      </Card>
    </>
  );
}

/** The Coach tab. */
export function CoachScreen() {
  const { t } = useTranslation();
  const isLocked = useSelector(selectIsAdaptationLocked);
  const header = (
    <Stack gap="xs">
      <TabHeader eyebrow={t('coachFeed.eyebrow')} title={t('coachFeed.title')} />
      <SyncStatus />
    </Stack>
  );
  return (
    <Screen isAboveTabBar hasOwnList={!isLocked} header={header}>
      {isLocked ? <LockedCoach /> : <Feed />}
    </Screen>
  );
}
