import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { describeAlternatives } from './raceText';
import { selectRaceRoom } from './selectRaceRoom';

/**
 * Where a race that the server refused could go instead.
 *
 * @param {{ date: string }} props
 */
export function RaceAlternatives({ date }) {
  const room = useSelector((state) => selectRaceRoom(state, date));
  // A race that was refused for another cause, such as an ended subscription, needs no other date.
  const { refusal } = room.days.find((day) => day.date === date);
  return refusal ? <Text>{describeAlternatives(room)}</Text> : null;
}
