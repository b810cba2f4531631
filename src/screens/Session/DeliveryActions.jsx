import { Button, IconButton } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Stack';
import { useExportAction, useSendAction } from './useDeliveryActions';

/**
 * The button that sends a session to a linked bike computer, with its children beside it.
 *
 * @param {{ session: import('@peakward/training').Session, children?: import('react').ReactNode }} props
 */
export function SendRow({ session, children }) {
  const { sendAction, errorMessage } = useSendAction(session);
  return (
    <>
      <Row gap="sm" wrap>
        <Button fill isCompact variant="secondary" {...sendAction} />
        {children}
      </Row>
      {errorMessage ? <ErrorText>{errorMessage}</ErrorText> : null}
    </>
  );
}

/** @param {{ sessionId: string }} props */
export function ExportButton({ sessionId }) {
  return <IconButton variant="secondary" {...useExportAction(sessionId)} />;
}
