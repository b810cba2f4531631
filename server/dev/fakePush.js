/**
 * Records each message instead of sending it.
 *
 * @returns {import('../src/types.js').Push & { messages: object[], invalidTokens: Set<string> }}
 */
export function createFakePush() {
  const messages = [];
  const invalidTokens = new Set();
  return {
    messages,
    invalidTokens,
    async send(pushToken, message) {
      const isTokenValid = !invalidTokens.has(pushToken);
      if (isTokenValid) messages.push({ pushToken, ...message });
      return { isTokenValid };
    },
  };
}
