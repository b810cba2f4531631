import { listQuestions } from '@peakward/training';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { selectIsAdaptationLocked, selectPlan, selectToday } from '../../store';
import { LockedState } from '../Paywall/LockedState';
import { SyncStatus } from '../Today/SyncStatus';
import { Feed } from './Feed';
import { QuestionBubble } from './FeedItem';

function LockedCoach() {
  const { t } = useTranslation();
  const questions = listQuestions(useSelector(selectPlan), useSelector(selectToday));
  return (
    <>
      <LockedState
        feature="coach"
        icon={MessageSquareText}
        title={t('coachFeed.locked.title')}
        body={t('coachFeed.locked.body')}
      />
      <Stack gap="sm">
        {questions.map((question) => (
          <QuestionBubble key={question} question={question} />
        ))}
      </Stack>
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
