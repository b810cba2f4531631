import { LIMITS } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { formatPace } from '../../format';
import { FormControl } from '../../forms/FormControl';
import { selectUser } from '../../store';
import { ValuesScreen } from './ValuesScreen';

const DEFAULT_PACE_S_PER_KM = 300;
const STEP_S_PER_KM = 5;

/** The threshold pace that the load of a run is computed from. */
export function PaceScreen() {
  const { t } = useTranslation();
  const { thresholdPaceSPerKm, units } = useSelector(selectUser);
  return (
    <ValuesScreen
      textKey="athlete.pace"
      defaultValues={{ thresholdPaceSPerKm: thresholdPaceSPerKm ?? DEFAULT_PACE_S_PER_KM }}
    >
      <Card>
        <FormControl
          name="thresholdPaceSPerKm"
          component={Stepper}
          label={t('athlete.pace.label')}
          range={LIMITS.thresholdPaceSPerKm}
          step={STEP_S_PER_KM}
          formatValue={(paceSPerKm) => formatPace(paceSPerKm, units)}
        />
      </Card>
    </ValuesScreen>
  );
}
