import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { formatLongDay, toLocalTime } from '../../format';
import { deleteActivity, selectActivityById } from '../../store';
import { ActivityStats } from './ActivityStats';

/**
 * A ride's numbers, and the way to delete it.
 *
 * @param {{ navigation: object, route: { params: { activityId: string } } }} props
 */
export function ActivitySheet({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  // Read once, so that the sheet can still draw the ride while it closes after a deletion.
  const [activity] = useState(() => selectActivityById(store.getState(), route.params.activityId));
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    navigation.goBack();
    dispatch(deleteActivity(activity.id));
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('ride.deleteTitle')}
        body={t('ride.deleteBody')}
        confirmLabel={t('ride.delete')}
        onConfirm={confirmDeletion}
        onCancel={navigation.goBack}
      />
    );
  }
  return (
    <Sheet
      eyebrow={[formatLongDay(activity.date), toLocalTime(activity.start)].join(' · ')}
      title={t(`ride.types.${activity.rideType}`)}
      onClose={navigation.goBack}
      footer={
        <>
          <Button
            variant="danger"
            icon={Trash}
            label={t('ride.delete')}
            onPress={() => setIsConfirming(true)}
          />
          <Button fill label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <ActivityStats activity={activity} />
    </Sheet>
  );
}
