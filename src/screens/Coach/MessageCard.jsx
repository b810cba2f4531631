import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Medal from 'lucide-react-native/icons/medal';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { CardHeading } from './CardHeading';
import { MessageActions } from './MessageActions';
import { MessageDetails } from './MessageDetails';
import { describeMessage } from './messageText';
import { useMessageRider } from './useMessageRider';

const ICON_BY_TYPE = {
  weekAhead: CalendarDays,
  weekReview: CalendarCheck,
  replan: Shuffle,
  activity: Medal,
  ftpChange: Zap,
  onTrack: Target,
  whySession: Lightbulb,
  skipSession: SkipForward,
  raceRoom: Flag,
};

const TONE_BY_VERDICT = {
  complete: 'good',
  keyDone: 'good',
  hit: 'good',
  onTrack: 'good',
  short: 'caution',
  soft: 'caution',
  over: 'caution',
  behind: 'caution',
  warning: 'caution',
};

/** @param {{ message: import('../../store/coachSlice').FeedMessage }} props Any but a briefing. */
export function MessageCard({ message }) {
  const { t } = useTranslation();
  const { type, facts } = message;
  const rider = useMessageRider(message);
  const { title, body } = describeMessage(message, rider);
  return (
    <Card style={styles.card}>
      <CardHeading
        icon={ICON_BY_TYPE[type] ?? MessageSquareText}
        label={t([`coachFeed.types.${type}`, 'coachFeed.types.unknown'])}
        tone={TONE_BY_VERDICT[facts.verdict ?? facts.comparison?.verdict]}
      />
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text>{body}</Text>
      </Stack>
      <MessageDetails message={message} rider={rider} />
      <MessageActions message={message} title={title} />
    </Card>
  );
}

// The square corner points at the coach's side of the chat.
const styles = StyleSheet.create({ card: { gap: spacing.md, borderBottomLeftRadius: 6 } });
