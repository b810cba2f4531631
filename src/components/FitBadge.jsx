import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { Badge } from './Badge';

/**
 * Says whether a session that is being moved fits a day.
 *
 * @param {{ fit: { isAllowed: boolean, label: string } }} props
 */
export function FitBadge({ fit }) {
  return (
    <Badge
      label={fit.label}
      tone={fit.isAllowed ? 'good' : 'caution'}
      icon={fit.isAllowed ? Check : Ban}
    />
  );
}
