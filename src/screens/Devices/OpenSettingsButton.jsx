import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../platform/services';

/** Opens the app's page of the system settings, for a permission that the rider has denied. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { appSettings } = useServices();
  return (
    <Button
      isCompact
      variant="raised"
      label={t('devices.openSettings')}
      onPress={appSettings.open}
    />
  );
}
