import { useEffect, useState } from 'react';
import { useTask } from '../../src/hooks/useTask';
import {
  callDevApi,
  getNowMs,
  isOffline,
  loadClockOffset,
  setClockOffset,
  setOffline,
} from '../previewState';
import { Account } from './Account';
import { GroupRide } from './GroupRide';
import { HealthStore } from './HealthStore';
import { Inbox } from './Inbox';
import { IndoorRide } from './IndoorRide';
import { Outdoors } from './Outdoors';
import { getSignedInUserId, resetPhoneStorage } from './phoneStorage';
import { Providers } from './Providers';

const ADVANCE_OPTIONS = [
  { dayCount: 1, label: '+1 day' },
  { dayCount: 7, label: '+1 week' },
  { dayCount: 28, label: '+4 weeks' },
];

/** The app in a phone-sized frame, beside the controls for its stand-ins. */
export function Preview() {
  const [launchCount, setLaunchCount] = useState(0);
  const [isLandscape, setIsLandscape] = useState(false);
  const [riders, setRiders] = useState([]);
  const [ridesAsPlanned, setRidesAsPlanned] = useState(true);
  const [loadError, setLoadError] = useState(null);
  const { runTask, isBusy, error: taskError } = useTask();
  const error = taskError ?? loadError;

  useEffect(() => {
    loadClockOffset()
      .then(() => callDevApi('/riders'))
      .then((body) => setRiders(body.riders), setLoadError);
  }, []);

  const relaunchApp = () => setLaunchCount((count) => count + 1);

  function reinstallApp(credentials) {
    resetPhoneStorage(credentials);
    relaunchApp();
  }

  async function signInAs(key) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const { token, user } = await callDevApi(`/riders/${key}`, { timeZone });
    reinstallApp({ token, userId: user.id });
  }

  async function advanceClock(dayCount) {
    const rideAsPlannedUserId = ridesAsPlanned ? getSignedInUserId() : undefined;
    setClockOffset(
      (await callDevApi('/clock/advance', { dayCount, rideAsPlannedUserId })).offsetMs,
    );
  }

  return (
    <>
      <div className={isLandscape ? 'phone landscape' : 'phone'}>
        <iframe key={launchCount} title="Peakward" src={`/app.html${location.search}`} />
      </div>
      <aside className="panel">
        <h1>Peakward dev panel</h1>
        {error ? <p className="error">{error.message}</p> : null}
        <Inbox />
        <section>
          <h2>Demo riders</h2>
          {riders.map(({ key, label }) => (
            <button key={key} disabled={isBusy} onClick={() => runTask(() => signInAs(key))}>
              {label}
            </button>
          ))}
        </section>
        <section>
          <h2>Date of app and server</h2>
          <strong>{new Date(getNowMs()).toLocaleDateString('en-GB', { dateStyle: 'full' })}</strong>
          <div className="row">
            {ADVANCE_OPTIONS.map(({ dayCount, label }) => (
              <button
                key={dayCount}
                disabled={isBusy}
                onClick={() => runTask(() => advanceClock(dayCount))}
              >
                {label}
              </button>
            ))}
          </div>
          <label>
            <input
              type="checkbox"
              checked={ridesAsPlanned}
              onChange={(event) => setRidesAsPlanned(event.target.checked)}
            />{' '}
            Ride as planned
          </label>
        </section>
        <section>
          <h2>Phone</h2>
          <label>
            <input
              type="checkbox"
              defaultChecked={isOffline()}
              onChange={(event) => setOffline(event.target.checked)}
            />{' '}
            Offline
          </label>
          <div className="row">
            <button onClick={relaunchApp}>Restart app</button>
            <button onClick={() => reinstallApp()}>Fresh install</button>
            <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
          </div>
        </section>
        <Account />
        <IndoorRide />
        <Outdoors />
        <HealthStore />
        <GroupRide />
        <Providers />
      </aside>
    </>
  );
}
