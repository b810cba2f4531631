import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { listOpenQuestions, scoreExplore } from '../../games/explore';
import { countUnlockedClues } from '../../games/secretStage';
import { selectRider } from '../../store';
import { formatRoadDistance } from '../Outdoor/metricText';
import { useGameValue } from './useLiveGame';

/** What saving the ride now means for its game. */
export function GameEndNote() {
  const mode = useGameValue((game) => game.mode);
  return mode === 'secret' ? <SecretNote /> : <ExploreNote />;
}

function SecretNote() {
  const { t } = useTranslation();
  const count = useGameValue(countUnlockedClues);
  return <Banner icon={MapPin} title={t('games.end.secret', { count })} />;
}

function ExploreNote() {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const count = useGameValue((game, route) => scoreExplore(game, route).score);
  const body = useGameValue((game, route) => {
    const distance = formatRoadDistance(route.distanceM - game.distanceM, units);
    const openCount = listOpenQuestions(game, route).length;
    return [
      game.finishS === null ? t('games.end.distanceLeft', { distance }) : null,
      openCount > 0 ? t('games.end.openQuestions', { count: openCount }) : null,
    ]
      .filter(Boolean)
      .join(' ');
  });
  return <Banner icon={Mountain} title={t('games.end.explore', { count })} body={body} />;
}
