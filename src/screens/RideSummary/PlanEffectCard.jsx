import { useSelector } from 'react-redux';
import { getSessionTitle } from '../../coach';
import { SectionCard } from '../../components/SectionCard';
import { WarningBanner } from '../../components/WarningBanner';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { selectIsGoalAhead, selectPlan, selectRider } from '../../store';
import { ChangeList } from '../Changes/ChangeList';
import { OutlookSummary } from '../Changes/OutlookSummary';

/**
 * What a ride did to the plan.
 *
 * @param {object} props
 * @param {import('@peakward/training').Activity} props.activity
 * @param {import('@peakward/training').Session} [props.session] The session that it completed.
 * @param {import('../../store/feedbackSlice').ChangeReport} props.report
 * @param {boolean} props.isAwaitingFtp The ride has tested a first FTP. Until that is confirmed, its
 *   load comes from its duration, which may be too short to complete the session.
 */
export function PlanEffectCard({ activity, session, report, isAwaitingFtp }) {
  const { t } = useSportTranslation(activity.sport);
  const rider = useSelector(selectRider);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const isPlanSport = useSelector(selectPlan).settings.sport === activity.sport;
  const extraKey = isPlanSport ? 'indoor.summary.extraRide' : 'indoor.summary.otherSport';
  const isSessionIncomplete = !session && Boolean(activity.sessionId);
  const incompleteKey = isAwaitingFtp ? 'indoor.summary.awaitingFtp' : 'indoor.summary.incomplete';
  const titleWithoutSession = t(isSessionIncomplete ? incompleteKey : extraKey);
  const unchangedText = report.changes.length === 0 ? t('indoor.summary.planUnchanged') : undefined;

  return (
    <SectionCard
      eyebrow={t('indoor.summary.plan')}
      title={
        session
          ? t('indoor.summary.sessionDone', { title: getSessionTitle(session) })
          : titleWithoutSession
      }
      body={isSessionIncomplete ? t(`${incompleteKey}Body`) : unchangedText}
    >
      <OutlookSummary
        before={report.outlookBefore}
        after={report.outlookAfter}
        isGoalAhead={isGoalAhead}
      />
      {report.newWarnings.map((warning) => (
        <WarningBanner key={warning.code} warning={warning} rider={rider} />
      ))}
      {report.changes.length > 0 ? <ChangeList changes={report.changes} /> : null}
    </SectionCard>
  );
}
