import { isKeySession } from '@peakward/training';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getKindLabel, getSessionHeadline, getSessionTitle } from '../../coach';
import { HeroCard } from '../../components/Card';
import { PowerGraph } from '../../components/charts/PowerGraph';
import { Eyebrow } from '../../components/Eyebrow';
import { Icon } from '../../components/Icon';
import { SessionStats } from '../../components/SessionStats';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectRider } from '../../store';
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
  // A no-break space keeps the unit from wrapping onto a line of its own.
  const headline = getSessionHeadline(session, rider).replace(/ W$/, '\u00A0W');
  const name = session.role ? title : getKindLabel(session.kind);
  const qualifier = note ?? (isKeySession(session) ? t('session.key') : null);
  const heading = (
    <Row gap="sm">
      <Stack gap="xs" fill>
        <Eyebrow
          label={[name, qualifier].filter(Boolean).join(' · ')}
          tint={getKindColor(session.kind)}
        />
        <Text variant="headline">{headline}</Text>
        {title.startsWith(name) ? null : (
          <Text variant="caption" color="secondary">
            {title}
          </Text>
        )}
      </Stack>
      {onOpen ? <Icon glyph={ChevronRight} color="secondary" /> : null}
    </Row>
  );

  return (
    <HeroCard>
      {onOpen ? (
        <Touchable accessibilityHint={t('session.openHint')} onPress={onOpen}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {session.intervals.length > 0 ? (
        <Stack gap="sm">
          <PowerGraph session={session} ftpW={rider.ftpW} {...paceProps} />
          <SessionStats session={session} {...paceProps} />
        </Stack>
      ) : null}
      {children}
    </HeroCard>
  );
}
