import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme';
import { useCoachFeed } from './useCoachFeed';

/** A dot on the Coach tab while the feed has a post that the rider has not seen. */
export function UnreadMarker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unreadId } = useCoachFeed();
  return unreadId ? (
    <View role="img" aria-label={t('coachFeed.unread')} style={styles.dot} />
  ) : null;
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: 7,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.tabBar,
    backgroundColor: colors.accent,
  },
}));
