import Gauge from 'lucide-react-native/icons/gauge';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { ErrorText } from '../../components/ErrorText';
import { List, ListRow } from '../../components/ListRow';
import { useTask } from '../../hooks/useTask';
import { exportSession, selectRider } from '../../store';
import { SessionSheet } from '../Adjust/SessionSheet';
import { useRouteSession } from '../Adjust/useRouteSession';

const ICON_BY_FORMAT = { fit: Gauge, zwo: Monitor };

/**
 * Shares a session as a workout file.
 *
 * @param {{ navigation: object }} props
 */
export function ExportSheet({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const session = useRouteSession();
  const rider = useSelector(selectRider);
  const { runTask, isBusy, error } = useTask();
  const [chosenFormat, setChosenFormat] = useState(null);

  async function shareWorkoutFile(format) {
    setChosenFormat(format);
    const result = await runTask(() => dispatch(exportSession({ sessionId: session.id, format })));
    if (!result.error && navigation.isFocused()) navigation.goBack();
  }

  return (
    <SessionSheet session={session} title={t('export.title')}>
      <List>
        {Object.entries(ICON_BY_FORMAT).map(([format, icon]) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`export.formats.${format}.title`)}
            subtitle={t(`export.formats.${format}.body`)}
            accessory={isBusy && format === chosenFormat ? <ActivityIndicator aria-hidden /> : null}
            onPress={isBusy ? undefined : () => shareWorkoutFile(format)}
          />
        ))}
      </List>
      {error ? <ErrorText>{describeApiError(error, rider)}</ErrorText> : null}
    </SessionSheet>
  );
}
