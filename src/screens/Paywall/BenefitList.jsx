import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';

const ICON_BY_FEATURE = {
  adaptation: CalendarSync,
  coach: MessageSquareText,
  races: Flag,
  course: Mountain,
  recovery: HeartPulse,
  progress: TrendingUp,
};

/** What the subscription contains. */
export function BenefitList() {
  const { t } = useTranslation();
  return (
    <HeroCard isFlush>
      <List>
        {Object.entries(ICON_BY_FEATURE).map(([feature, icon]) => (
          <ListRow
            key={feature}
            icon={icon}
            title={t(`paywall.benefits.${feature}.title`)}
            subtitle={t(`paywall.benefits.${feature}.body`)}
          />
        ))}
      </List>
    </HeroCard>
  );
}
