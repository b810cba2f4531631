import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isAwaitingGuess } from '../../games/gameRuns';
import { selectUnguessedRun } from '../../store';
import { darkColors, radii, spacing, ThemeProvider } from '../../theme';
import { RunResult } from './RunResult';
import { SecretArtwork } from './SecretArtwork';
import { useGameRun } from './useGameRun';

/**
 * The game of a ride, if it had one.
 *
 * @param {{ rideId: string }} props
 */
export function GameRunCard({ rideId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run } = useGameRun(rideId);
  if (!run) return null;
  if (isAwaitingGuess(run)) return <GuessPrompt run={run} />;
  return (
    <RunResult run={run}>
      {run.mode === 'secret' ? (
        <Button
          isCompact
          variant="tinted"
          label={t('games.result.showMap')}
          onPress={() => navigation.navigate('SecretStage', { runId: run.id })}
        />
      ) : null}
    </RunResult>
  );
}

/** A Secret Stage that the rider left, or the app was killed in, before the guess. */
export function UnguessedStageCard() {
  const run = useSelector(selectUnguessedRun);
  return run ? <GuessPrompt run={run} /> : null;
}

function GuessPrompt({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.prompt}>
        <View style={styles.scene}>
          <SecretArtwork />
          <Text variant="eyebrow">{t('games.modes.secret')}</Text>
        </View>
        <Stack gap="md" style={styles.body}>
          <Stack>
            <Text role="heading" variant="headline">
              {t('games.unguessed.title')}
            </Text>
            <Text color="secondary">{t('games.unguessed.body', { count: run.clueCount })}</Text>
          </Stack>
          <Button
            isCompact
            icon={MapPin}
            label={t('games.unguessed.action')}
            onPress={() => navigation.navigate('SecretStage', { runId: run.id })}
          />
        </Stack>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  prompt: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: darkColors.card },
  scene: { height: 130, padding: spacing.lg },
  body: { padding: spacing.lg, paddingTop: 0 },
});
