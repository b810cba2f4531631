import { callDevApi } from '../previewState';
import { usePolledResource } from './usePolledResource';

const MODES = ['working', 'failing', 'expired'];

/** The fake platforms: how each one answers, and the sessions that it has been sent. */
export function Providers() {
  const { data } = usePolledResource('/providers');
  return (
    <section>
      <h2>Platforms</h2>
      {data?.providers.map(({ provider, name, mode, sessions }) => (
        <div key={provider}>
          <label className="row">
            {name}
            <select
              // Linking resets the mode on the server.
              key={mode}
              defaultValue={mode}
              onChange={(event) =>
                callDevApi(`/providers/${provider}`, { mode: event.target.value })
              }
            >
              {MODES.map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
          {sessions.length > 0 ? (
            <p className="hint">Holds {sessions.map((session) => session.name).join(', ')}</p>
          ) : null}
        </div>
      ))}
    </section>
  );
}
