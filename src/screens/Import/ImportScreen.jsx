import { FlashList } from '@shopify/flash-list';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileUp from 'lucide-react-native/icons/file-up';
import Files from 'lucide-react-native/icons/files';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TipList } from '../../components/TipList';
import { useTask } from '../../hooks/useTask';
import { importFiles, selectImports, selectIsOnline, selectPlan } from '../../store';
import { spacing } from '../../theme';
import { HistoryFitnessCard } from '../Progress/HistoryFitnessCard';
import { IMPORT_LIMITS } from './importLimits';
import { ImportResultRow } from './ImportResultRow';
import { ImportStatusCard } from './ImportStatusCard';

const ICON_BY_TIP = { files: Files, archive: FileArchive, duplicates: Merge };

/**
 * Imports ride files and archives, with progress and a result for each ride.
 *
 * @param {{ navigation: object }} props
 */
export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const imports = useSelector(selectImports);
  const hasPlan = useSelector(selectPlan) !== null;
  const isOnline = useSelector(selectIsOnline);
  const { runTask, error } = useTask();
  const results = imports.flatMap((entry) => entry.results);
  // Failures come first, because they are the rows that need the rider.
  const rows = [
    ...results.filter(({ outcome }) => outcome === 'failed'),
    ...results.filter(({ outcome }) => outcome !== 'failed'),
  ];
  const hasBatch = imports.length > 0;
  const isRunning = imports.some(({ status }) => status !== 'finished');
  const pickProps = {
    isDisabled: !isOnline || isRunning,
    onPress: () => runTask(() => dispatch(importFiles())),
  };

  return (
    <Screen
      hasOwnList
      header={<BackHeader title={t('import.open')} onBack={navigation.goBack} />}
      footer={
        <>
          {error ? <ErrorText>{t('import.pickerFailed')}</ErrorText> : null}
          {isOnline ? null : <ErrorText>{t('import.offline')}</ErrorText>}
          {hasBatch ? (
            <>
              <Button
                label={t(isRunning ? 'import.leave' : 'common.done')}
                onPress={navigation.goBack}
              />
              <Button isCompact variant="plain" label={t('import.pickMore')} {...pickProps} />
            </>
          ) : (
            <Button icon={FileUp} label={t('import.pick')} {...pickProps} />
          )}
        </>
      }
    >
      <FlashList
        data={rows}
        renderItem={({ item }) => <ImportResultRow result={item} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            {hasBatch ? (
              <>
                <ImportStatusCard imports={imports} />
                {hasPlan && !isRunning ? <HistoryFitnessCard /> : null}
              </>
            ) : (
              <>
                <Headline titleKey="import.title" body={t('import.body')} />
                <HeroCard isFlush>
                  <TipList textKey="import.tips" iconByTip={ICON_BY_TIP} values={IMPORT_LIMITS} />
                </HeroCard>
              </>
            )}
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
