import { getRideConditions, getSkipS, setRideConditions, setSkipS } from '../previewState';
import { usePreviewValue } from './usePreviewValue';

const LABEL_BY_CONDITION = {
  isPoweredOn: 'Bluetooth on',
  isPermissionGranted: 'Bluetooth allowed',
  isTrainerInRange: 'Trainer in range',
  isPedalling: 'Pedalling',
};
const TIME_FACTORS = [1, 10, 60];
const SKIP_MINUTE_COUNTS = [1, 10, 60];

/** The simulated radio and rider, and the speed of ride time. */
export function IndoorRide() {
  const [conditions, refreshValue] = usePreviewValue(getRideConditions);

  function changeConditions(changes) {
    setRideConditions(changes);
    refreshValue();
  }

  return (
    <section>
      <h2>Indoor ride</h2>
      <div className="columns">
        {Object.entries(LABEL_BY_CONDITION).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={conditions[name]}
              onChange={(event) => changeConditions({ [name]: event.target.checked })}
            />{' '}
            {label}
          </label>
        ))}
      </div>
      <label className="row">
        Ride time runs at
        <select
          value={conditions.timeFactor}
          onChange={(event) => changeConditions({ timeFactor: Number(event.target.value) })}
        >
          {TIME_FACTORS.map((factor) => (
            <option key={factor} value={factor}>
              {factor}×
            </option>
          ))}
        </select>
      </label>
      <div className="row">
        {SKIP_MINUTE_COUNTS.map((minuteCount) => (
          <button key={minuteCount} onClick={() => setSkipS(getSkipS() + minuteCount * 60)}>
            +{minuteCount} min
          </button>
        ))}
      </div>
    </section>
  );
}
