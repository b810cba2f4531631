import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';
import { selectSport } from '../../store';

const ICON_BY_FEATURE = {
  adaptation: CalendarSync,
  coach: MessageSquareText,
  races: Flag,
  course: Mountain,
  recovery: HeartPulse,
  progress: TrendingUp,
};

const FEATURES_BY_SPORT = {
  cycle: Object.keys(ICON_BY_FEATURE),
  run: ['adaptation', 'coach', 'recovery', 'progress'],
};

/** What the subscription contains. */
export function BenefitList() {
  const { t } = useTranslation();
  const sport = useSelector(selectSport);
  return (
    <HeroCard isFlush>
      <List>
        {FEATURES_BY_SPORT[sport].map((feature) => (
          <ListRow
            key={feature}
            icon={ICON_BY_FEATURE[feature]}
            title={t(`paywall.benefits.${feature}.title`)}
            subtitle={t(`paywall.benefits.${feature}.body`)}
          />
        ))}
      </List>
    </HeroCard>
  );
}
