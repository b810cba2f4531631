import { useEffect, useState } from 'react';
import { callDevApi } from '../previewState';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

/** The latest sign-in codes that the dev server's SMTP inbox received. */
export function Inbox() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const loadMessages = () =>
      callDevApi('/inbox').then(
        (inbox) => setMessages(inbox.messages),
        () => setMessages(null),
      );
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      {messages === null ? <p className="error">The dev server is not answering.</p> : null}
      {messages?.length === 0 ? (
        <p className="hint">Sign in with any address. Its code appears here.</p>
      ) : null}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, code, receivedAt }) => (
        <p key={receivedAt + to} className="row">
          <span className="hint">{to}</span>
          <span className="code">{code}</span>
        </p>
      ))}
    </section>
  );
}
