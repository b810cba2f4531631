import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/Card';
import { NameHeading } from '../../components/NameHeading';
import { Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatDay } from '../../format';
import { ProfileThumbnail } from '../Course/ProfileThumbnail';
import { listBriefingStats } from './briefingText';
import { CardHeading } from './CardHeading';
import { MessageActions } from './MessageActions';
import { describeMessage } from './messageText';
import { useMessageRider } from './useMessageRider';

const PROFILE_HEIGHT = 72;

/**
 * A briefing at a glance: the event, its time, target and form, and its profile.
 *
 * @param {{ message: import('../../store/coachSlice').FeedMessage, children?: import('react').ReactNode }} props
 */
export function BriefingHero({ message, children }) {
  const { t } = useTranslation();
  const { eventDate, isPreview, course } = message.facts;
  const rider = useMessageRider(message);
  const { title } = describeMessage(message, rider);
  const stage = t(`coachFeed.briefing.${isPreview ? 'preview' : 'due'}`);
  return (
    <HeroCard>
      <CardHeading icon={Flag} label={t('coachFeed.types.briefing')} />
      <Stack gap="xs">
        <NameHeading variant="headline" name={title} />
        <Text color="secondary">
          {t('coachFeed.briefing.when', { day: formatDay(eventDate), stage })}
        </Text>
      </Stack>
      <StatRow>
        {listBriefingStats(message.facts, rider).map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
      </StatRow>
      {course?.altitudesM ? (
        <ProfileThumbnail
          distanceM={course.distanceM}
          altitudesM={course.altitudesM}
          height={PROFILE_HEIGHT}
        />
      ) : null}
      {children}
      <MessageActions message={message} title={title} />
    </HeroCard>
  );
}
