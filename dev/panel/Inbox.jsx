import { usePolledResource } from './usePolledResource';

const VISIBLE_MESSAGE_COUNT = 3;

/** The latest sign-in codes that the dev server's SMTP inbox received. */
export function Inbox() {
  const { data, error } = usePolledResource('/inbox');
  const messages = data?.messages ?? [];
  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      {error ? <p className="error">The dev server is not answering.</p> : null}
      {messages.length === 0 ? (
        <p className="hint">Sign in with any address. Its code appears here.</p>
      ) : null}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, code, receivedAt }) => (
        <p key={receivedAt + to} className="row">
          <span className="hint">{to}</span>
          <span className="code">{code}</span>
        </p>
      ))}
    </section>
  );
}
