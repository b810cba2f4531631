import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TipList } from '../../components/TipList';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../platform/services';
import { previewRecoveryFile, saveRecoveryFile, selectIsOnline } from '../../store';
import { describeFileError } from './describeFileError';
import { FilePreview } from './FilePreview';

const ICON_BY_TIP = { formats: FileSpreadsheet, preview: Eye, merge: Layers };
const CARD_HEIGHTS = [70, 120, 280];

/**
 * Picks CSV files, and previews them one at a time before each is saved.
 *
 * @param {{ navigation: object }} props
 */
export function RecoveryImportScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { filePicker } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [{ files, preview, error }, setState] = useState({ files: [] });
  const pickTask = useTask();
  const saveTask = useTask();
  const [file, ...nextFiles] = files;
  const isReading = Boolean(file) && !preview && !error;

  async function previewFirstFile(pickedFiles) {
    setState({ files: pickedFiles });
    const answer = await dispatch(previewRecoveryFile(pickedFiles[0]));
    setState({ files: pickedFiles, preview: answer.data, error: answer.error });
  }

  async function pickAndPreview() {
    const pickedFiles = await filePicker.pickFiles();
    if (pickedFiles.length > 0) await previewFirstFile(pickedFiles);
  }

  const pickFiles = () => pickTask.runTask(pickAndPreview);

  async function savePreview() {
    const result = await saveTask.runTask(() => dispatch(saveRecoveryFile(preview.days)));
    if (result.error || !navigation.isFocused()) return;
    if (nextFiles.length > 0) await previewFirstFile(nextFiles);
    else navigation.popTo('Recovery');
  }

  const otherFileButton = (
    <Button
      isCompact
      variant="plain"
      label={t(nextFiles.length > 0 ? 'recovery.file.skip' : 'recovery.file.chooseAnother')}
      isDisabled={saveTask.isBusy}
      onPress={nextFiles.length > 0 ? () => previewFirstFile(nextFiles) : pickFiles}
    />
  );
  const actions = preview ? (
    <>
      {saveTask.error ? <ErrorText>{describeApiError(saveTask.error)}</ErrorText> : null}
      <Button
        label={t('recovery.file.save', { count: preview.days.length })}
        isBusy={saveTask.isBusy}
        onPress={savePreview}
      />
      {otherFileButton}
    </>
  ) : (
    <>
      <Button
        icon={FileUp}
        label={t(isReading ? 'recovery.file.reading' : 'recovery.file.choose')}
        isBusy={isReading}
        isDisabled={!isOnline}
        onPress={pickFiles}
      />
      {error && nextFiles.length > 0 ? otherFileButton : null}
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t('recovery.sources.file')} onBack={navigation.goBack} />}
      footer={
        <>
          {pickTask.error ? <ErrorText>{t('import.pickerFailed')}</ErrorText> : null}
          {actions}
        </>
      }
    >
      {preview ? <FilePreview fileName={file.name} preview={preview} /> : null}
      {isReading ? <Skeleton heights={CARD_HEIGHTS} /> : null}
      {preview || isReading ? null : (
        <ImportIntro fileName={file?.name} error={error} isOnline={isOnline} />
      )}
    </Screen>
  );
}

function ImportIntro({ fileName, error, isOnline }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline titleKey="recovery.file.headline" />
      {error ? (
        <Banner
          tone="caution"
          icon={CircleAlert}
          title={t('recovery.file.failed', { fileName })}
          body={describeFileError(error)}
        />
      ) : null}
      {isOnline ? null : (
        <Banner icon={WifiOff} title={t('common.offline')} body={t('recovery.file.offline')} />
      )}
      <Card isFlush>
        <TipList textKey="recovery.file.tips" iconByTip={ICON_BY_TIP} />
      </Card>
    </>
  );
}
