import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Badge } from '../../components/Badge';
import { EntryCard } from '../../components/EntryCard';
import { ErrorText } from '../../components/ErrorText';
import { SessionCard } from '../../components/SessionCard';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { formatDay, formatDuration } from '../../format';
import { useTask } from '../../hooks/useTask';
import { selectPlanId } from '../../store';
import { useTheme } from '../../theme';
import { selectHostableSessions } from './groupSessions';

/**
 * The host picks one of their coming sessions, or a free ride.
 *
 * @param {import('./Lobby').LobbyProps & { onClose: () => void }} props
 */
export function SessionSheet({ connection, ride, self, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const planId = useSelector(selectPlanId);
  const sessions = useSelector(selectHostableSessions);
  const { runTask, error } = useTask();
  // Session ids repeat between riders, and the session may be a previous host's.
  const source = ride.session?.source;
  const chosenSessionId = source?.riderId === self.id ? source.sessionId : null;
  const chosenBadge = <Badge tone="good" label={t('groupRide.lobby.chosen')} />;

  const chooseSession = (session) =>
    runTask(() => connection.send('lobby:update', { session }).then(onClose));

  return (
    <Sheet
      title={t('groupRide.lobby.chooseSession')}
      body={t('groupRide.lobby.chooseSessionBody')}
      onClose={onClose}
    >
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      <Stack gap="sm">
        {sessions.map((session) => (
          <SessionCard
            key={session.id}
            isInset
            session={session}
            subtitle={`${formatDay(session.date)} · ${formatDuration(session.durationS)}`}
            badge={session.id === chosenSessionId ? chosenBadge : null}
            onPress={() => chooseSession({ planId, sessionId: session.id })}
          />
        ))}
        <EntryCard
          isInset
          title={t('indoor.freeRide')}
          subtitle={t('groupRide.lobby.freeRideBody')}
          tint={colors.muted}
          badge={ride.session ? null : chosenBadge}
          onPress={() => chooseSession(null)}
        />
      </Stack>
    </Sheet>
  );
}
