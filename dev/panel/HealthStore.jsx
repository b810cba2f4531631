import { getHealthStoreState, setHealthStoreState } from '../healthStoreState';
import { usePreviewValue } from './usePreviewValue';

const LABEL_BY_MODE = {
  granted: 'Granted, with data',
  lowDay: 'A low day',
  noData: 'No data, or denied',
};

/** What the simulated health store holds, and how often the app has used it. */
export function HealthStore() {
  const [{ mode, requestCount, readCount }, refreshValue] = usePreviewValue(getHealthStoreState);

  function changeMode(event) {
    setHealthStoreState({ mode: event.target.value });
    refreshValue();
  }

  return (
    <section>
      <h2>Health store</h2>
      <select aria-label="Health store" value={mode} onChange={changeMode}>
        {Object.entries(LABEL_BY_MODE).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <span>
        Access requests: {requestCount}. Reads: {readCount}. Opening Recovery reads again.
      </span>
    </section>
  );
}
