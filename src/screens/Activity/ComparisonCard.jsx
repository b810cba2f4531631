import { useTranslation } from 'react-i18next';
import { getSessionTitle } from '../../coach';
import { SectionCard } from '../../components/SectionCard';
import { PlanShareBars } from './PlanShareBars';

/**
 * What was planned against what was ridden.
 *
 * @param {{ session: import('@peakward/training').Session, activity: import('@peakward/training').Activity }} props
 */
export function ComparisonCard({ session, activity }) {
  const { t } = useTranslation();
  return (
    <SectionCard
      eyebrow={t('rides.planned', { title: getSessionTitle(session) })}
      title={t('rides.plannedShare', {
        pct: Math.round((activity.tss / session.plannedTss) * 100),
      })}
    >
      <PlanShareBars session={session} durationS={activity.durationS} tss={activity.tss} />
    </SectionCard>
  );
}
