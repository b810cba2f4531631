import { explainSession } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeExplanation, describeReason } from '../../coach';
import { TextCard } from '../../components/TextCard';
import { selectPlan, selectRider } from '../../store';

/** The first stays on every session for months after a rebuild; the second repeats the explanation. */
const DETAIL_ONLY_REASON_CODES = ['settingsChanged', 'raceAdded'];

/**
 * Why the session is in the plan, and why it last changed.
 *
 * @param {{ session: import('@peakward/training').Session, isBrief?: boolean }} props
 *   `isBrief` leaves out the reasons in `DETAIL_ONLY_REASON_CODES`.
 */
export function SessionNotes({ session, isBrief = false }) {
  const { t } = useTranslation();
  const plan = useSelector(selectPlan);
  const rider = useSelector(selectRider);
  const reason = plan.reasonBySessionId[session.id];
  const isReasonShown = reason && !(isBrief && DETAIL_ONLY_REASON_CODES.includes(reason.code));
  return (
    <>
      <TextCard
        title={t(session.date === rider.today ? 'session.whyToday' : 'session.whyThis')}
        body={describeExplanation(explainSession(plan, session.id), rider)}
      />
      {isReasonShown ? (
        <TextCard title={t('session.whyChanged')} body={describeReason(reason, rider)} />
      ) : null}
    </>
  );
}
