import { RECOVERY_LIMITS } from '@peakward/training';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { Card } from '../../components/Card';
import { TipList } from '../../components/TipList';

const ICON_BY_TERM = { read: HeartPulse, private: EyeOff, stored: ShieldCheck, deleted: Trash };

/** The terms of the consent. */
export function PrivacyCard() {
  const dayCount = RECOVERY_LIMITS.retentionDayCount;
  return (
    <Card isFlush>
      <TipList textKey="recovery.privacy" iconByTip={ICON_BY_TERM} values={{ dayCount }} />
    </Card>
  );
}
