import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeApiError } from '../../api';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { useTask } from '../../hooks/useTask';
import { exportAccount } from '../../store';
import { spacing, useTheme } from '../../theme';

/** Saves everything that the account holds as one archive. */
export function ExportRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { runTask, isBusy, error } = useTask();
  return (
    <View style={error ? { paddingBottom: spacing.md } : null}>
      <ListRow
        icon={Download}
        title={t('preferences.export')}
        subtitle={t(isBusy ? 'preferences.exporting' : 'preferences.exportHint')}
        accessory={isBusy ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
        onPress={isBusy ? undefined : () => runTask(() => dispatch(exportAccount()))}
      />
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
    </View>
  );
}
