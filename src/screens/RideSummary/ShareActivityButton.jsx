import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useTask } from '../../hooks/useTask';
import { exportActivity } from '../../store';

/**
 * Shares an activity that has samples as a FIT file.
 *
 * @param {{ activityId: string }} props
 */
export function ShareActivityButton({ activityId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runTask, isBusy, error } = useTask();
  return (
    <>
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      <Button
        variant="raised"
        icon={Share}
        label={t('indoor.summary.share')}
        isBusy={isBusy}
        onPress={() => runTask(() => dispatch(exportActivity(activityId)))}
      />
    </>
  );
}
