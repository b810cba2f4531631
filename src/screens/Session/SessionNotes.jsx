import { explainSession } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeExplanation, describeReason } from '../../coach';
import { TextCard } from '../../components/TextCard';
import { selectPlan, selectRider } from '../../store';

/**
 * Why the session is in the plan, and why it last changed.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function SessionNotes({ session }) {
  const { t } = useTranslation();
  const plan = useSelector(selectPlan);
  const rider = useSelector(selectRider);
  const reason = plan.reasonBySessionId[session.id];
  return (
    <>
      <TextCard
        title={t(session.date === rider.today ? 'session.whyToday' : 'session.whyThis')}
        body={describeExplanation(explainSession(plan, session.id), rider)}
      />
      {reason ? (
        <TextCard title={t('session.whyChanged')} body={describeReason(reason, rider)} />
      ) : null}
    </>
  );
}
