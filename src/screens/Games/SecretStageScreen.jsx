import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { isAwaitingGuess } from '../../games/gameRuns';
import { QueryFallback } from '../Loading/QueryFallback';
import { GuessView } from './GuessView';
import { RevealView } from './RevealView';
import { useGameRun } from './useGameRun';

const CARD_HEIGHTS = [400, 240];

/**
 * The end of a Secret Stage: the guess, then the answer. The pin is a parameter, because the city
 * picker also sets it.
 *
 * @param {object} props
 * @param {object} props.navigation
 * @param {{ params: { runId: string } & import('./GuessMap').GuessPosition }} props.route
 */
export function SecretStageScreen({ navigation, route }) {
  const { runId, ...position } = route.params;
  const { t } = useTranslation();
  const { run, isMissing, query } = useGameRun(runId);

  // The run is gone if the server has refused it, which the rider is told separately.
  useEffect(() => {
    if (isMissing) navigation.goBack();
  }, [isMissing, navigation]);

  if (isMissing) return null;
  if (!run) {
    return (
      <Screen header={<BackHeader title={t('games.modes.secret')} onBack={navigation.goBack} />}>
        <QueryFallback query={query} heights={CARD_HEIGHTS} />
      </Screen>
    );
  }
  if (isAwaitingGuess(run)) return <GuessView run={run} position={position} />;
  return <RevealView run={run} />;
}
