import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { isAwaitingGuess } from '../../games/gameRuns';
import { selectGameRunById } from '../../store';
import { GuessView } from './GuessView';
import { RevealView } from './RevealView';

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
  const run = useSelector((state) => selectGameRunById(state, runId));
  const isMissing = !run;

  // The run is gone if the server has refused it, which the rider is told separately.
  useEffect(() => {
    if (isMissing) navigation.goBack();
  }, [isMissing, navigation]);

  if (isMissing) return null;
  if (isAwaitingGuess(run)) return <GuessView run={run} position={position} />;
  return <RevealView run={run} />;
}
