import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { discardRefusedRide, selectRefusedRides } from '../../store';
import { DiscardRideSheet } from '../Ride/DiscardRideSheet';
import { RefusedRideCard } from './RefusedRideCard';
import { UnfinishedRideCard } from './UnfinishedRideCard';
import { useUnfinishedRide } from './useUnfinishedRide';

/**
 * The recordings that wait for the rider's decision.
 *
 * @returns {{ unsavedRideCards: import('react').ReactNode, discardSheet: import('react').ReactNode }}
 *   Render the sheet after the screen.
 */
export function useUnsavedRides() {
  const dispatch = useDispatch();
  const { ride, reloadRide } = useUnfinishedRide();
  const refusedRides = useSelector(selectRefusedRides);
  const [pending, setPending] = useState(null);

  const discardUnfinishedRide = () => ride.discard().then(reloadRide);

  function confirmDiscard() {
    setPending(null);
    // A file that cannot be deleted keeps its card.
    Promise.allSettled([pending.discard()]);
  }

  return {
    unsavedRideCards: (
      <>
        {ride ? (
          <UnfinishedRideCard
            ride={ride}
            onDiscard={() =>
              setPending({ discard: discardUnfinishedRide, sport: ride.setup.outdoor?.sport })
            }
          />
        ) : null}
        {refusedRides.map((input) => (
          <RefusedRideCard
            key={input.id}
            input={input}
            onDiscard={() =>
              setPending({
                discard: () => dispatch(discardRefusedRide(input.id)),
                sport: input.sport,
              })
            }
          />
        ))}
      </>
    ),
    discardSheet: pending ? (
      <DiscardRideSheet
        sport={pending.sport}
        onConfirm={confirmDiscard}
        onCancel={() => setPending(null)}
      />
    ) : null,
  };
}
