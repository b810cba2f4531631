import { LIMITS } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogOut from 'lucide-react-native/icons/log-out';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { showGroupScreen } from './showGroupScreen';

export const ICON_BY_REFUSAL = {
  alreadyInGroupRide: ArrowLeftRight,
  groupRideEnded: Flag,
  groupRideFull: Users,
  inviteExpired: Hourglass,
  inviteNotFound: SearchX,
  removed: LogOut,
};

/**
 * Why the rider is not in a ride. Without children, it leads to hosting or joining another.
 *
 * @param {{ code: keyof typeof ICON_BY_REFUSAL, children?: import('react').ReactNode }} props
 */
export function RefusalState({ code, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageState
      icon={ICON_BY_REFUSAL[code]}
      title={t(`groupRide.refusals.${code}.title`)}
      body={t(`groupRide.refusals.${code}.body`, { max: LIMITS.groupRiderCount.max })}
    >
      {children ?? (
        <Button
          label={t('groupRide.refusals.open')}
          onPress={() => showGroupScreen(navigation, 'GroupRide')}
        />
      )}
    </MessageState>
  );
}
