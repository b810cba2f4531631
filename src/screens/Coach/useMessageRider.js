import { useSelector } from 'react-redux';
import { selectRider } from '../../store';
import { getMessageRider } from './formatMessageFacts';

/**
 * @param {{ date: string, facts: object }} message
 * @returns {import('../../coach/facts').Rider} The `rider` argument of the functions that describe that message.
 */
export function useMessageRider(message) {
  return getMessageRider(message, useSelector(selectRider));
}
