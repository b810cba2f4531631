import { getOutdoorConditions, listSpokenTexts, setOutdoorConditions } from '../outdoorState';
import { usePreviewValue } from './usePreviewValue';

const SHOWN_TEXT_COUNT = 5;

const CONTROLS = [
  {
    name: 'access',
    label: 'Location',
    options: [
      ['granted', 'Allowed'],
      ['denied', 'Denied'],
      ['off', 'Switched off'],
    ],
  },
  {
    name: 'reception',
    label: 'GPS signal',
    options: [
      ['good', 'Good'],
      ['poor', 'Poor'],
      ['none', 'None (tunnel)'],
    ],
  },
  {
    name: 'speedKmh',
    label: 'Moving at',
    options: [
      [0, 'Standing still'],
      [9, '6:40 /km'],
      [11, '5:27 /km'],
      [13, '4:37 /km'],
      [15, '4:00 /km'],
      [28, '28 km/h'],
    ],
  },
];

const readState = () => ({ conditions: getOutdoorConditions(), spokenTexts: listSpokenTexts() });

/** The simulated GPS, which laps a park in ride time, and what the voice has said. */
export function Outdoors() {
  const [{ conditions, spokenTexts }, refreshValue] = usePreviewValue(readState);

  function changeCondition(name, value) {
    setOutdoorConditions({ [name]: value });
    refreshValue();
  }

  return (
    <section>
      <h2>Outdoors</h2>
      {CONTROLS.map(({ name, label, options }) => (
        <label key={name} className="row">
          {label}
          <select
            value={conditions[name]}
            onChange={({ target }) => changeCondition(name, options[target.selectedIndex][0])}
          >
            {options.map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
      <strong>Spoken cues, newest first</strong>
      {spokenTexts.length === 0 ? <span>None yet.</span> : null}
      {spokenTexts.slice(0, SHOWN_TEXT_COUNT).map((text, index) => (
        <q key={index}>{text}</q>
      ))}
    </section>
  );
}
