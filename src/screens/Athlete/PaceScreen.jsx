import { useSelector } from 'react-redux';
import { PaceFields } from '../../forms/running/PaceFields';
import { EMPTY_RESULT, toThresholdPace } from '../../forms/running/paceValues';
import { selectUser } from '../../store';
import { ValuesScreen } from './ValuesScreen';

const DEFAULT_PACE_S_PER_KM = 300;

/** The threshold pace that a run's targets and load are computed from. */
export function PaceScreen() {
  const { thresholdPaceSPerKm } = useSelector(selectUser);
  return (
    <ValuesScreen
      textKey="athlete.pace"
      defaultValues={{
        ...EMPTY_RESULT,
        paceSource: thresholdPaceSPerKm ? 'manual' : 'result',
        thresholdPaceSPerKm: thresholdPaceSPerKm ?? DEFAULT_PACE_S_PER_KM,
      }}
      toProfile={(values) => ({ thresholdPaceSPerKm: toThresholdPace(values) })}
    >
      <PaceFields sources={['result', 'manual']} />
    </ValuesScreen>
  );
}
