import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { TipList } from '../../components/TipList';
import { selectSport } from '../../store';

const ICON_BY_FEATURE = {
  adaptation: CalendarSync,
  coach: MessageSquareText,
  races: Flag,
  course: Mountain,
  recovery: HeartPulse,
  progress: TrendingUp,
};

/** What the subscription contains. Virtual racing is for cyclists only. */
export function BenefitSection() {
  const { t } = useTranslation();
  const isRunner = useSelector(selectSport) === 'run';
  const benefits = Object.entries(ICON_BY_FEATURE).filter(
    ([feature]) => !(isRunner && feature === 'races'),
  );
  return (
    <Section title={t('subscription.benefits')}>
      <Card isFlush>
        <TipList textKey="paywall.benefits" iconByTip={Object.fromEntries(benefits)} />
      </Card>
    </Section>
  );
}
