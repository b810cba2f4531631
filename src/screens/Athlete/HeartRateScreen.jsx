import { LIMITS } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { NumberInput } from '../../forms/NumberInput';
import { selectUser } from '../../store';
import { ValuesScreen } from './ValuesScreen';

const FIELD_NAMES = ['restingHr', 'maxHr', 'thresholdHr'];

/** The three heart rates that load and targets without power are computed from. */
export function HeartRateScreen() {
  const { t } = useTranslation();
  const { restingHr, maxHr, thresholdHr } = useSelector(selectUser);
  const checkOrder = (value, values) =>
    (value > values.restingHr && value < values.maxHr) || t('athlete.heartRate.order');

  return (
    <ValuesScreen textKey="athlete.heartRate" defaultValues={{ restingHr, maxHr, thresholdHr }}>
      {FIELD_NAMES.map((name) => (
        <NumberInput
          key={name}
          name={name}
          measure="heartRate"
          range={LIMITS[name]}
          label={t(`athlete.heartRate.${name}.label`)}
          hint={t(`athlete.heartRate.${name}.hint`)}
          check={name === 'thresholdHr' ? checkOrder : undefined}
        />
      ))}
    </ValuesScreen>
  );
}
