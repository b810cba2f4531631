import { useSelector } from 'react-redux';
import { selectIsAdaptationLocked } from '../../store';
import { PaceCard } from './PaceCard';
import { PredictionsCard } from './PredictionsCard';
import { WeeklyLoadCard } from './WeeklyLoadCard';

/** A runner's part of Progress. It needs no request, so it also shows offline. */
export function RunnerCards() {
  const isLocked = useSelector(selectIsAdaptationLocked);
  return (
    <>
      {isLocked ? null : <PredictionsCard />}
      {isLocked ? null : <WeeklyLoadCard />}
      <PaceCard />
    </>
  );
}
