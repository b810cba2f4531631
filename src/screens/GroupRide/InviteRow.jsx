import { formatInviteCode } from '@peakward/training';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getInviteUrl } from '../../groupRide/inviteLinks';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../platform/services';

/**
 * A ride's code, and the button that shares its link.
 *
 * @param {{ ride: import('../../api').Schemas['GroupRide'], isPrimary?: boolean }} props
 */
export function InviteRow({ ride, isPrimary }) {
  const { t } = useTranslation();
  const { http, share } = useServices();
  const { runTask, error } = useTask();
  const code = formatInviteCode(ride.inviteCode);
  const shareInvite = () =>
    share.shareText(
      t('groupRide.lobby.shareText', { url: getInviteUrl(ride, http.baseUrl), code }),
    );

  return (
    <>
      {error ? <ErrorText>{t('groupRide.lobby.shareFailed')}</ErrorText> : null}
      <Row gap="sm" justify="space-between" wrap>
        <Stack>
          <Text variant="caption" color="secondary">
            {t('groupRide.start.code')}
          </Text>
          <Text selectable variant="heading">
            {code}
          </Text>
        </Stack>
        <Button
          isCompact
          icon={Share2}
          variant={isPrimary ? 'primary' : 'secondary'}
          label={t('groupRide.lobby.share')}
          onPress={() => runTask(shareInvite)}
        />
      </Row>
    </>
  );
}
