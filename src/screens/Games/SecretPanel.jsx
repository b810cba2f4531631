import { clampNumber } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { countUnlockedClues } from '../../games/secretStage';
import { spacing, useTheme } from '../../theme';
import { DashboardPanel, useIsPanelSpacious } from '../Ride/DashboardPanel';
import { MAX_LIVE_FONT_SCALE } from '../Ride/fontScale';
import { useIsPowerMeasured } from '../Ride/readoutValues';
import { useRideValue } from '../Ride/RideContext';
import { ClueDeck } from './ClueDeck';
import { SecretArtwork } from './SecretArtwork';
import { useAnnouncement } from './useAnnouncement';
import { useGame, useGameValue } from './useLiveGame';

/** A bar moves in this many steps, so that it does not re-render each second. */
const BAR_STEP_COUNT = 25;

/** Secret Stage during the ride. Nothing in it depends on the route but the clues shown so far. */
export function SecretPanel() {
  const { t } = useTranslation();
  const { clues } = useGame().route;
  const shownCount = useGameValue((game) => game.shownCount);
  const clueVariant = useIsPanelSpacious() ? 'heading' : 'rowTitle';
  useAnnouncement(clues[shownCount - 1]);

  return (
    <DashboardPanel>
      <View style={styles.scene}>
        <SecretArtwork />
        <Text role="heading" variant="eyebrow">
          {t('games.modes.secret')}
        </Text>
      </View>
      <Stack gap="sm" style={styles.body}>
        {shownCount === 0 ? (
          <Text variant={clueVariant}>{t('games.secret.opening')}</Text>
        ) : (
          <ClueDeck
            key={shownCount}
            clues={clues.slice(0, shownCount)}
            totalCount={clues.length}
            variant={clueVariant}
          />
        )}
        <Row gap="xs" style={styles.bars}>
          {clues.map((_clue, index) => (
            <ClueBar key={index} index={index} />
          ))}
        </Row>
        <ClueStatus />
      </Stack>
    </DashboardPanel>
  );
}

function ClueBar({ index }) {
  const { colors } = useTheme();
  const share = useGameValue(
    ({ clueProgress }) =>
      Math.floor(clampNumber(clueProgress - index, 0, 1) * BAR_STEP_COUNT) / BAR_STEP_COUNT,
  );
  return (
    <Stack fill>
      <ProgressBar share={share} height={6} tint={share < 1 ? colors.muted : colors.accent} />
    </Stack>
  );
}

function findStatus(game, route, canBeOnTarget) {
  if (game.shownCount === route.clues.length) return 'complete';
  if (countUnlockedClues(game) > game.shownCount) return 'waiting';
  if (!canBeOnTarget) return 'unmeasured';
  return game.isOnTarget ? 'onTarget' : 'offTarget';
}

function ClueStatus() {
  const { t } = useTranslation();
  const isPowerMeasured = useIsPowerMeasured();
  const hasTarget = useRideValue(
    ({ targetPowerW, isTestStep }) => targetPowerW !== null && !isTestStep,
  );
  const status = useGameValue((game, route) =>
    findStatus(game, route, isPowerMeasured && hasTarget),
  );
  return (
    <Text
      variant="label"
      maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
      color={status === 'onTarget' ? 'good' : 'secondary'}
    >
      {t(`games.secret.statuses.${status}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bars: { paddingTop: spacing.xs },
});
