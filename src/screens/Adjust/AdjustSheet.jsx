import { LIMITS } from '@peakward/training';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Feather from 'lucide-react-native/icons/feather';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { List, ListRow } from '../../components/ListRow';
import { useReplan } from '../../hooks/useReplan';
import { SessionSheet } from './SessionSheet';
import { useRouteSession } from './useRouteSession';

/**
 * The ways to make a session fit the day.
 *
 * @param {{ navigation: object }} props
 */
export function AdjustSheet({ navigation }) {
  const { t } = useTranslation();
  const session = useRouteSession();
  const replan = useReplan({ closes: 'sheet' });
  const params = { sessionId: session.id };

  return (
    <SessionSheet session={session} title={t('adjust.title')}>
      <List>
        {session.durationS > LIMITS.sessionDurationS.min ? (
          <ListRow
            icon={Timer}
            title={t('adjust.shorten')}
            subtitle={t('adjust.shortenHint')}
            onPress={() => navigation.replace('Shorten', params)}
          />
        ) : null}
        <ListRow
          icon={Feather}
          title={t('adjust.ease')}
          subtitle={t('adjust.easeHint')}
          onPress={() => replan({ type: 'reduceIntensity', ...params })}
        />
        <ListRow
          icon={ArrowLeftRight}
          title={t('adjust.move')}
          subtitle={t('adjust.moveHint')}
          onPress={() => navigation.replace('Move', params)}
        />
      </List>
    </SessionSheet>
  );
}
