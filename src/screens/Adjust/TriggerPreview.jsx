import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeRefusal } from '../../coach';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/Field';
import { SessionCard } from '../../components/SessionCard';
import { selectRider } from '../../store';

/**
 * The session that a trigger would leave on a date, or why the trigger would be refused.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useReplanPreview').useReplanPreview>} props.preview
 * @param {string} props.date
 */
export function TriggerPreview({ preview: { changes, error }, date }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  if (error) return <Banner tone="caution" icon={Info} title={describeRefusal(error, rider)} />;

  const session = changes.find(
    ({ after }) => after?.date === date && after.status === 'planned',
  )?.after;
  if (!session) return null;
  return (
    <Field label={t('adjust.preview')}>
      <SessionCard isInset session={session} />
    </Field>
  );
}
