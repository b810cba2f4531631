import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { formatNumber } from '../../format';
import { findBestScore } from '../../games/gameRuns';
import { selectGameRuns } from '../../store';

/** @param {{ mode: 'secret' | 'explore', routeId?: string }} props */
export function BestScoreBadge({ mode, routeId }) {
  const { t } = useTranslation();
  const score = useSelector((state) => findBestScore(selectGameRuns(state), { mode, routeId }));
  if (score === null) return <Badge tone="neutral" label={t('games.noScore')} />;
  return (
    <Badge tone="neutral" icon={Trophy} label={t('games.best', { score: formatNumber(score) })} />
  );
}
