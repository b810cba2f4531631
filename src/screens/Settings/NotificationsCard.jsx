import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { List } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../platform/services';
import { preferencesChanged, selectPreferences } from '../../store';
import { spacing } from '../../theme';

// The rider can change the permission in the system's settings while the app is in the background.
function usePermission() {
  const { notifications } = useServices();
  const [isGranted, setIsGranted] = useState(true);
  useEffect(() => {
    const readPermission = () => notifications.hasPermission().then(setIsGranted);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);
  return {
    isGranted,
    requestPermission: () => notifications.requestPermission().then(setIsGranted),
  };
}

/** The daily reminder and push messages. */
export function NotificationsCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { appSettings } = useServices();
  const { hasReminders, reminderTime, hasPlanAlerts } = useSelector(selectPreferences);
  const hasNoPush = api.endpoints.getCapabilities.useQuery().data?.hasPush === false;
  const { isGranted, requestPermission } = usePermission();

  const createToggle = (name) => async (isOn) => {
    if (isOn) await requestPermission();
    dispatch(preferencesChanged({ [name]: isOn }));
  };

  return (
    <>
      <Card isFlush>
        <List>
          <View>
            <SwitchRow
              icon={Bell}
              title={t('reminders.title')}
              subtitle={t('reminders.hint')}
              value={hasReminders}
              onChange={createToggle('hasReminders')}
            />
            {hasReminders ? (
              <View style={styles.time}>
                <DateField
                  mode="time"
                  label={t('reminders.time')}
                  value={reminderTime}
                  onChange={(time) => dispatch(preferencesChanged({ reminderTime: time }))}
                />
              </View>
            ) : null}
          </View>
          <SwitchRow
            icon={CalendarSync}
            title={t('reminders.alerts')}
            subtitle={t(hasNoPush ? 'reminders.alertsUnavailable' : 'reminders.alertsHint')}
            value={hasNoPush ? false : hasPlanAlerts}
            isDisabled={hasNoPush}
            onChange={createToggle('hasPlanAlerts')}
          />
        </List>
      </Card>
      {!isGranted && (hasReminders || hasPlanAlerts) ? (
        <Banner
          tone="caution"
          icon={BellOff}
          title={t('reminders.blockedTitle')}
          body={t('reminders.blockedBody')}
        >
          <Button
            isCompact
            variant="raised"
            label={t('reminders.openSettings')}
            onPress={appSettings.open}
          />
        </Banner>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ time: { paddingBottom: spacing.lg } });
