import { listQuestions } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { courseApi } from '../../api/courseApi';
import { Button } from '../../components/Button';
import { selectPlan, selectToday } from '../../store';
import { askCoach } from '../../store/coachActions';
import { createStylesHook, spacing } from '../../theme';

/**
 * The questions that have an answer today, where a chat has its text field.
 *
 * @param {{ onAsk: () => void }} props
 */
export function QuestionBar({ onAsk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const plan = useSelector(selectPlan);
  const today = useSelector(selectToday);
  const { courseId } = plan.settings.goalEvent;
  const { currentData: course = null } = courseApi.endpoints.getCourse.useQuery(
    { courseId },
    { skip: !courseId },
  );

  function askQuestion(question) {
    dispatch(askCoach(question, course));
    onAsk();
  }

  return (
    <View role="toolbar" aria-label={t('coachFeed.questionsLabel')} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.questions}
      >
        {listQuestions(plan, today).map((question) => (
          <Button
            key={question}
            isCompact
            variant="tinted"
            label={t(`coachFeed.questions.${question}`)}
            onPress={() => askQuestion(question)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  questions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
}));
