import { ExplorePanel } from './ExplorePanel';
import { SecretPanel } from './SecretPanel';
import { useGameValue } from './useLiveGame';

/** The game of the ride in progress. It grows into the space that the dashboard gives it. */
export function GamePanel() {
  const mode = useGameValue((game) => game.mode);
  return mode === 'secret' ? <SecretPanel /> : <ExplorePanel />;
}
