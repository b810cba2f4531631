import { isActiveSession } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { getSessionTitle } from '../coach';
import { formatLoad } from '../format';
import { formatStartTime } from '../plan/raceTimes';
import { isOpenSession } from '../plan/sessionStatus';
import { getKindColor } from '../theme';
import { Badge } from './Badge';
import { EntryCard } from './EntryCard';
import { SessionThumbnail } from './SessionThumbnail';

/**
 * @param {object} props
 * @param {import('@peakward/training').Session} props.session
 * @param {import('@peakward/training').Activity} [props.activity] The ride that completed it.
 * @param {string} [props.subtitle] Replaces the time and load.
 * @param {boolean} [props.isInset]
 * @param {import('react').ReactNode} [props.accessory] Replaces the thumbnail.
 * @param {() => void} [props.onPress]
 */
export function SessionCard({ session, activity, subtitle, ...cardProps }) {
  const { t } = useTranslation();
  // No-break spaces keep "4 × 4" on one line.
  const title = getSessionTitle(session).replace(' × ', '\u00A0×\u00A0');
  const isOpen = isOpenSession(session);
  const load = activity ?? { durationS: session.durationS, tss: session.plannedTss };
  const details = [
    isOpen ? formatStartTime(session) : t(`session.status.${session.status}`),
    load.durationS > 0 ? formatLoad(load) : t('session.noRiding'),
  ];
  return (
    <EntryCard
      title={title}
      subtitle={subtitle ?? details.filter(Boolean).join(' · ')}
      tint={getKindColor(session.kind)}
      isDone={session.status === 'done'}
      isCancelled={!isActiveSession(session)}
      badge={isOpen && session.movedFromDate ? <Badge label={t('session.moved')} /> : null}
      accessory={isActiveSession(session) ? <SessionThumbnail session={session} /> : null}
      {...cardProps}
    />
  );
}
