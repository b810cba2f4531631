import { isKeySession } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getKindLabel, getSessionHeadline, getSessionTitle } from '../../coach';
import { HeroCard } from '../../components/Card';
import { PowerGraph } from '../../components/charts/PowerGraph';
import { HeroHeading } from '../../components/HeroHeading';
import { SessionStats } from '../../components/SessionStats';
import { Stack } from '../../components/Stack';
import { selectPlan, selectRider } from '../../store';
import { getKindColor } from '../../theme';

/**
 * A session in full: headline, power graph and numbers, with its actions as children.
 *
 * @param {object} props
 * @param {import('@peakward/training').Session} props.session
 * @param {string} [props.note] Follows the kind in the first line, in place of "Key session".
 * @param {() => void} [props.onOpen] Makes the headline a link.
 * @param {import('react').ReactNode} [props.children]
 */
export function SessionHero({ session, note, onOpen, children }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const paceProps = { thresholdPaceSPerKm: rider.thresholdPaceSPerKm, units: rider.units };
  const title = getSessionTitle(session);
  const name = session.role ? title : getKindLabel(session.kind);
  const { goalEvent } = useSelector(selectPlan).settings;
  const subtitle = session.role === 'goalEvent' ? goalEvent.name : title;
  const qualifier = note ?? (isKeySession(session) ? t('session.key') : null);

  return (
    <HeroCard>
      <HeroHeading
        eyebrow={[name, qualifier].filter(Boolean).join(' · ')}
        tint={getKindColor(session.kind)}
        title={getSessionHeadline(session, rider)}
        subtitle={subtitle.startsWith(name) ? null : subtitle}
        onOpen={onOpen}
      />
      {session.intervals.length > 0 ? (
        <Stack gap="sm">
          <PowerGraph
            session={session}
            ftpW={rider.ftpW}
            thresholdHr={rider.thresholdHr}
            {...paceProps}
          />
          <SessionStats session={session} {...paceProps} />
        </Stack>
      ) : null}
      {children}
    </HeroCard>
  );
}
