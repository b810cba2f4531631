import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectSessionById } from '../../store';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';

function useLink({ type, facts }) {
  const sessionId = facts.session?.id;
  const isSessionPlanned = useSelector(
    (state) =>
      Boolean(sessionId) && selectSessionById(state, sessionId)?.date === facts.session.date,
  );
  if (type === 'activity') {
    return { labelKey: 'activity.open', route: ['Activity', { activityId: facts.activityId }] };
  }
  if (type === 'raceRoom') return { labelKey: 'raceRoom.open', route: ['Races'] };
  return isSessionPlanned
    ? { labelKey: 'skipSession.open', route: ['Session', { sessionId }] }
    : null;
}

/**
 * The last line of a message: its facts, and the screen that it is about.
 *
 * @param {{ message: { type: string, facts: object }, title: string }} props
 */
export function MessageActions({ message, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useLink(message);
  return (
    <Row justify="space-between" wrap style={styles.row}>
      <Touchable
        aria-label={t('coachFeed.showNumbersOf', { title })}
        onPress={() => navigation.navigate('CoachFacts', { message })}
        style={styles.action}
      >
        <Icon glyph={Calculator} color="secondary" size={16} />
        <Text variant="label" color="secondary">
          {t('coachFeed.showNumbers')}
        </Text>
      </Touchable>
      {link ? (
        <Touchable onPress={() => navigation.navigate(...link.route)} style={styles.action}>
          <Text variant="label" color="accent">
            {t(`coachFeed.${link.labelKey}`)}
          </Text>
          <Icon glyph={ChevronRight} color="accent" size={16} />
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm, columnGap: spacing.lg },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
