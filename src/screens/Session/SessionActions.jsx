import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { selectRider } from '../../store';
import { SendRow } from './DeliveryActions';
import { getSessionPermissions } from './getSessionPermissions';
import { useSessionActions } from './useSessionActions';

const SECONDARY = { fill: true, isCompact: true, variant: 'secondary' };

/**
 * The buttons of a hero card: at most two rows, for the session's status and date.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function SessionActions({ session }) {
  const { canAdjust, canStart, canMarkDone } = getSessionPermissions(
    session,
    useSelector(selectRider),
  );
  const { start, markDone, adjust, skip } = useSessionActions(session);

  if (canAdjust && canStart) {
    return (
      <Stack gap="sm">
        <Row gap="sm">
          <Button fill {...start} />
          <IconButton variant="secondary" {...adjust} />
        </Row>
        <SendRow session={session}>
          <Button {...SECONDARY} {...skip} />
        </SendRow>
      </Stack>
    );
  }
  if (canAdjust) {
    return (
      <Stack gap="sm">
        <SendRow session={session} />
        <Row gap="sm" wrap>
          <Button {...SECONDARY} {...adjust} />
          <Button {...SECONDARY} {...skip} />
        </Row>
      </Stack>
    );
  }
  if (canStart) {
    return (
      <Stack gap="sm">
        <Button {...start} />
        <Button isCompact variant="secondary" {...markDone} />
      </Stack>
    );
  }
  return canMarkDone ? <Button {...markDone} /> : null;
}
