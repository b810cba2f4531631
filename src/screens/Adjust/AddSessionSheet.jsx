import { LIMITS } from '@peakward/training';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { formatDuration, formatLongDay } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { useReplanPreview } from '../../hooks/useReplanPreview';
import { TriggerPreview } from './TriggerPreview';

const DEFAULT_DURATION_S = 3600;
const STEP_S = 900;

/**
 * Turns spare time on a rest day into the most useful ride.
 *
 * @param {{ navigation: object, route: { params: { date: string } } }} props
 */
export function AddSessionSheet({ navigation, route }) {
  const { date } = route.params;
  const { t } = useTranslation();
  const replan = useReplan({ closes: 'sheet' });
  const [durationS, setDurationS] = useState(DEFAULT_DURATION_S);
  const trigger = { type: 'addSession', date, durationS };
  const preview = useReplanPreview(trigger);

  return (
    <Sheet
      eyebrow={formatLongDay(date)}
      title={t('adjust.timeTitle')}
      body={t('adjust.addBody')}
      onClose={navigation.goBack}
      footer={
        <Button
          fill
          label={t('adjust.addConfirm')}
          isDisabled={Boolean(preview.error)}
          onPress={() => replan(trigger)}
        />
      }
    >
      <Stepper
        variant="display"
        label={t('adjust.timeAvailable')}
        value={durationS}
        range={LIMITS.sessionDurationS}
        step={STEP_S}
        formatValue={formatDuration}
        onChange={setDurationS}
      />
      <TriggerPreview preview={preview} date={date} />
    </Sheet>
  );
}
