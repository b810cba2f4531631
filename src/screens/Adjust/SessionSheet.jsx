import { useNavigation } from '@react-navigation/native';
import { getSessionTitle } from '../../coach';
import { Sheet } from '../../components/Sheet';
import { formatDay } from '../../format';

/**
 * A sheet route about one session, which its first line names.
 *
 * @param {{ session: import('@peakward/training').Session }} props Other props go to `Sheet`.
 */
export function SessionSheet({ session, ...sheetProps }) {
  const navigation = useNavigation();
  const eyebrow = [formatDay(session.date), getSessionTitle(session)].join(' · ');
  return <Sheet eyebrow={eyebrow} onClose={navigation.goBack} {...sheetProps} />;
}
