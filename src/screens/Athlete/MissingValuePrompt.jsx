import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

const PROMPTS = {
  ftp: { icon: Gauge, routeName: 'Numbers' },
  heartRate: { icon: HeartPulse, routeName: 'HeartRate' },
  pace: { icon: Timer, routeName: 'Pace' },
};

/**
 * @param {import('@peakward/training').Activity} activity
 * @returns {keyof typeof PROMPTS | null} The rider's value that would give this activity a better load.
 */
export function findMissingValue({ sport, loadMethod, normPowerW, distanceM, hrAvg }) {
  if (loadMethod === 'power' || loadMethod === 'pace') return null;
  if (sport === 'cycle' && normPowerW) return 'ftp';
  if (sport === 'run' && distanceM) return 'pace';
  return hrAvg && loadMethod !== 'heartRate' ? 'heartRate' : null;
}

/**
 * @param {import('../../api').Schemas['User']} user
 * @param {import('@peakward/training').Sport} sport
 * @returns {keyof typeof PROMPTS | null} The value without which sessions lack their targets.
 */
export function findMissingTargetValue({ hasPowerMeter, thresholdHr, thresholdPaceSPerKm }, sport) {
  if (sport === 'run') return thresholdPaceSPerKm ? null : 'pace';
  return hasPowerMeter || thresholdHr ? null : 'heartRate';
}

/**
 * Asks for one of the rider's values where it is first needed.
 *
 * @param {{ value: keyof typeof PROMPTS, body?: string }} props `body` replaces the usual reason.
 */
export function MissingValuePrompt({ value, body }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, routeName } = PROMPTS[value];
  return (
    <Banner
      icon={icon}
      title={t(`athlete.prompts.${value}.title`)}
      body={body ?? t(`athlete.prompts.${value}.body`)}
    >
      <Button
        isCompact
        variant="raised"
        label={t(`athlete.prompts.${value}.action`)}
        onPress={() => navigation.navigate(routeName)}
      />
    </Banner>
  );
}
