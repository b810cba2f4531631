import { addDays } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay } from '../../format';
import { selectToday } from '../../store';
import { createStylesHook, radii, spacing } from '../../theme';
import { BriefingHero } from './BriefingHero';
import { MessageCard } from './MessageCard';

function DayLabel({ date }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const key = { [today]: 'today', [addDays(today, -1)]: 'yesterday' }[date];
  return (
    <Text variant="eyebrow" color="secondary" align="center">
      {key ? t(`coachFeed.${key}`) : formatDay(date)}
    </Text>
  );
}

function QuestionBubble({ question }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text variant="strong" color="onButton">
        {t(`coachFeed.questions.${question}`, '')}
      </Text>
    </View>
  );
}

/**
 * A message, under the question that it answers and, if it is a day's first, that day.
 *
 * @type {import('react').ComponentType<{
 *   message: import('../../store/coachSlice').FeedMessage, isFirstOfDay: boolean
 * }>}
 */
export const FeedItem = memo(function FeedItem({ message, isFirstOfDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Stack role="listitem" gap="md" style={styles.item}>
      {isFirstOfDay ? <DayLabel date={message.date} /> : null}
      {message.isAsked ? <QuestionBubble question={message.type} /> : null}
      <View style={styles.reply}>
        {message.type === 'briefing' ? (
          <BriefingHero message={message}>
            <Button
              label={t('coachFeed.briefing.open')}
              onPress={() => navigation.navigate('Briefing', { messageKey: message.key })}
            />
          </BriefingHero>
        ) : (
          <MessageCard message={message} />
        )}
      </View>
    </Stack>
  );
});

const useStyles = createStylesHook((colors) => ({
  item: { paddingVertical: spacing.sm },
  reply: { marginRight: spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.button,
  },
}));
