import { useSelector } from 'react-redux';
import { selectRider } from '../../store';
import { getMessageRider } from './formatMessageFacts';

/**
 * @param {{ date: string, facts: object }} message
 * @returns {import('../../coach/facts').Rider} The `rider` argument for wording that message.
 */
export function useMessageRider(message) {
  return getMessageRider(message, useSelector(selectRider));
}
