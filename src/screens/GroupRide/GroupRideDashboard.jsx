import { useEffect, useState } from 'react';
import { startTicking } from '../../groupRide/rideTicks';
import { useRide } from '../Ride/RideContext';
import { RideDashboard } from '../Ride/RideDashboard';
import { EndGroupRideSheet } from './leaveSheets';
import { RoadPanel } from './RoadPanel';
import { StandingsSheet } from './StandingsSheet';
import { useGroupConnection } from './useGroupConnection';

/**
 * The ride's dashboard with the shared road on top. Recording does not depend on the connection.
 *
 * @param {{ onFinish: () => void }} props
 */
export function GroupRideDashboard({ onFinish }) {
  const ride = useRide();
  const connection = useGroupConnection(ride.setup.groupRide.id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  useEffect(() => startTicking(ride, connection.sendTick), [connection, ride]);

  useEffect(
    () =>
      ride.subscribe(() => {
        // Without a connection the rider stays a member, and can leave from the lobby.
        if (ride.getSnapshot().status === 'ended') Promise.allSettled([connection.send('leave')]);
      }),
    [connection, ride],
  );

  return (
    <>
      <RideDashboard
        panel={<RoadPanel connection={connection} onOpen={() => setSheet('standings')} />}
        onFinish={onFinish}
      />
      {sheet === 'standings' ? (
        <StandingsSheet
          connection={connection}
          onEnd={() => setSheet('end')}
          onClose={closeSheet}
        />
      ) : null}
      {sheet === 'end' ? <EndGroupRideSheet connection={connection} onClose={closeSheet} /> : null}
    </>
  );
}
