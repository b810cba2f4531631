import { useState } from 'react';
import { useTask } from '../../src/hooks/useTask';
import { getSharedText } from '../fakes/files';
import { openLink } from '../fakes/links';
import { callDevApi } from '../previewState';
import { getSignedInUserId } from './phoneStorage';
import { usePreviewValue } from './usePreviewValue';

/** Simulated friends: as guests of the rider's own ride, or as hosts who send a link. */
export function GroupRide() {
  const { runTask, isBusy, error } = useTask();
  const [inviteCode, setInviteCode] = useState(null);
  const [sharedText] = usePreviewValue(getSharedText);

  const addRider = () =>
    callDevApi('/group-riders', { userId: getSignedInUserId(), riderCount: 1 });
  const sendHostEvent = (name) => callDevApi(`/group-rides/${inviteCode}/${name}`, {});

  async function receiveInvite() {
    const invite = await callDevApi('/group-rides', { riderCount: 3 });
    setInviteCode(invite.inviteCode);
    openLink(invite.inviteUrl);
  }

  const renderButton = (label, task) => (
    <button disabled={isBusy} onClick={() => runTask(task)}>
      {label}
    </button>
  );

  return (
    <section>
      <h2>Group ride</h2>
      <div className="row">
        {renderButton('Add a rider', addRider)}
        {renderButton('Get an invite', receiveInvite)}
      </div>
      {inviteCode ? (
        <div className="row">
          {renderButton('Their host starts', () => sendHostEvent('start'))}
          {renderButton('Their host ends', () => sendHostEvent('end'))}
        </div>
      ) : null}
      {error ? <p className="error">{error.message} Is the rider in a ride with room?</p> : null}
      {sharedText ? <p className="hint">Shared: {sharedText}</p> : null}
    </section>
  );
}
