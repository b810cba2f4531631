import { LIMITS } from '@peakward/training';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stepper } from '../../components/Stepper';
import { formatDuration } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { useReplanPreview } from '../../hooks/useReplanPreview';
import { SessionSheet } from './SessionSheet';
import { TriggerPreview } from './TriggerPreview';
import { useRouteSession } from './useRouteSession';

const STEP_S = 300;
const TYPICAL_SHORT_RIDE_S = 2700;

/** Asks how much time the rider has, and shows the session that would fit it. */
export function ShortenSheet() {
  const { t } = useTranslation();
  const session = useRouteSession();
  const replan = useReplan({ closes: 'sheet' });
  const { min } = LIMITS.sessionDurationS;
  const max = Math.max(min, Math.min(session.durationS - STEP_S, LIMITS.sessionDurationS.max));
  const halfDurationS = Math.round(session.durationS / 2 / STEP_S) * STEP_S;
  const [durationS, setDurationS] = useState(
    Math.min(max, Math.max(TYPICAL_SHORT_RIDE_S, halfDurationS)),
  );
  const trigger = { type: 'shortenSession', sessionId: session.id, durationS };
  const preview = useReplanPreview(trigger);

  return (
    <SessionSheet
      session={session}
      title={t('adjust.timeTitle')}
      body={t('adjust.shortenBody')}
      footer={
        <Button
          fill
          label={t('adjust.shortenConfirm', { duration: formatDuration(durationS) })}
          isDisabled={Boolean(preview.error)}
          onPress={() => replan(trigger)}
        />
      }
    >
      <Stepper
        variant="display"
        label={t('adjust.timeAvailable')}
        value={durationS}
        range={{ min, max }}
        step={STEP_S}
        formatValue={formatDuration}
        onChange={setDurationS}
      />
      <TriggerPreview preview={preview} date={session.date} />
    </SessionSheet>
  );
}
