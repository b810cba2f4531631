/** @import { FeedMessage, LocalChange } from '../../store/coachSlice' */

function applyAnswer(messages, answer) {
  const stored = messages.find(({ key }) => key === answer.key);
  // Offline the phone may lack the course, whose climbs the stored briefing has.
  const facts = stored && answer.facts.isCourseMissing ? stored.facts : answer.facts;
  const message = { checkedItems: [], ...stored, ...answer, facts, isAsked: true };
  return [message, ...messages.filter((other) => other !== stored)];
}

function applyChecklistChange(messages, { key, item, isChecked }) {
  return messages.map((message) => {
    if (message.key !== key) return message;
    const otherItems = message.checkedItems.filter((other) => other !== item);
    return { ...message, checkedItems: isChecked ? [...otherItems, item] : otherItems };
  });
}

/**
 * @param {FeedMessage[]} storedMessages Newest first.
 * @param {LocalChange[]} localChanges Oldest first.
 * @returns {FeedMessage[]} The feed as it will be once the server has those changes.
 */
export function mergeFeed(storedMessages, localChanges) {
  return localChanges.reduce(
    (messages, { answer, tick }) =>
      answer ? applyAnswer(messages, answer) : applyChecklistChange(messages, tick),
    storedMessages,
  );
}
