import { RECOVERY_LIMITS } from '@peakward/training';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';

const ICON_BY_TERM = { read: HeartPulse, private: EyeOff, stored: ShieldCheck, deleted: Trash };

/** The terms of the consent. */
export function PrivacyCard() {
  const { t } = useTranslation();
  const dayCount = RECOVERY_LIMITS.retentionDayCount;
  return (
    <Card isFlush>
      <List>
        {Object.entries(ICON_BY_TERM).map(([term, icon]) => (
          <ListRow
            key={term}
            icon={icon}
            title={t(`recovery.privacy.${term}.title`, { dayCount })}
            subtitle={t(`recovery.privacy.${term}.body`)}
          />
        ))}
      </List>
    </Card>
  );
}
