import Banana from 'lucide-react-native/icons/banana';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PowerGraph } from '../../components/charts/PowerGraph';
import { BackHeader } from '../../components/Header';
import { List } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { ClimbRow } from '../Course/ClimbList';
import { BriefingHero } from './BriefingHero';
import { describeBriefing } from './briefingText';
import { CardHeading } from './CardHeading';
import { Checklist } from './Checklist';
import { formatMessageFacts } from './formatMessageFacts';
import { useCoachFeed } from './useCoachFeed';
import { useMessageRider } from './useMessageRider';

const ICON_BY_SECTION = {
  form: BatteryCharging,
  pacing: Gauge,
  fuelling: Banana,
  warmup: Flame,
  checklist: ListChecks,
};

function BriefingSection({ name, body, children }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.section}>
      <CardHeading icon={ICON_BY_SECTION[name]} label={t(`coachFeed.briefing.sections.${name}`)} />
      {body ? <Text>{body}</Text> : null}
      {children}
    </Card>
  );
}

function FuellingStats({ fuelling, rider }) {
  const { t } = useTranslation();
  const values = formatMessageFacts(fuelling, rider);
  return (
    <StatRow>
      <Stat label={t('coachFeed.briefing.fuelling.perHour')} value={values.carbsGPerHour} />
      <Stat label={t('coachFeed.briefing.fuelling.perFeed', values)} value={values.feedCarbsG} />
      <Stat label={t('coachFeed.briefing.fuelling.total')} value={values.totalCarbsG} />
    </StatRow>
  );
}

function Briefing({ message }) {
  const { t } = useTranslation();
  const { isPreview, course, fuelling, warmup } = message.facts;
  const rider = useMessageRider(message);
  const text = describeBriefing(message.facts, rider);
  return (
    <>
      <BriefingHero message={message} />
      <BriefingSection name="form" body={text.form}>
        {isPreview ? (
          <Text variant="caption" color="secondary">
            {t('coachFeed.briefing.previewNote')}
          </Text>
        ) : null}
      </BriefingSection>
      <BriefingSection name="pacing" body={text.pacing}>
        {course?.climbs.length > 0 ? (
          <List>
            {course.climbs.map((climb) => (
              <ClimbRow key={climb.number} climb={climb} units={rider.units} />
            ))}
          </List>
        ) : null}
      </BriefingSection>
      <BriefingSection name="fuelling" body={text.fuelling}>
        {fuelling ? <FuellingStats fuelling={fuelling} rider={rider} /> : null}
      </BriefingSection>
      <BriefingSection name="warmup" body={text.warmup}>
        {warmup?.intervals ? <PowerGraph session={warmup} ftpW={rider.ftpW} /> : null}
      </BriefingSection>
      <BriefingSection name="checklist">
        <Checklist message={message} entries={text.checklist} />
      </BriefingSection>
    </>
  );
}

/** @param {{ navigation: object, route: { params: { messageKey: string } } }} props */
export function BriefingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const message = useCoachFeed().messages.find(({ key }) => key === route.params.messageKey);
  return (
    <Screen header={<BackHeader title={t('coachFeed.title')} onBack={navigation.goBack} />}>
      {message ? (
        <Briefing message={message} />
      ) : (
        <MessageState
          icon={Flag}
          title={t('coachFeed.briefing.gone.title')}
          body={t('coachFeed.briefing.gone.body')}
        >
          <Button label={t('coachFeed.briefing.gone.action')} onPress={navigation.goBack} />
        </MessageState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
