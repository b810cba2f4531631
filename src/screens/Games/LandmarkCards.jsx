import BookOpen from 'lucide-react-native/icons/book-open';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  ANSWER_POINTS,
  answerQuestion,
  closeCard,
  listOpenQuestions,
  openCard,
} from '../../games/explore';
import { createStylesHook, radii, spacing } from '../../theme';
import { useIsPanelSpacious } from '../Ride/DashboardPanel';
import { MAX_LIVE_FONT_SCALE } from '../Ride/fontScale';
import { useAnnouncement } from './useAnnouncement';
import { useGame, useGameValue } from './useLiveGame';

/** Brings back the last fact, and the questions that the rider let pass. */
export function LandmarkButtons() {
  const { t } = useTranslation();
  const { applyMove } = useGame();
  const factIndex = useGameValue((game, { facts }) =>
    facts.findLastIndex(({ distanceM }) => distanceM <= game.distanceM),
  );
  const questionCount = useGameValue((game, route) => listOpenQuestions(game, route).length);
  const questionIndex = useGameValue((game, route) => listOpenQuestions(game, route)[0]);
  const showCard = (type, index) => applyMove((game) => openCard(game, { type, index }));

  return (
    <>
      {questionCount > 0 ? (
        <Button
          isCompact
          icon={CircleQuestionMark}
          label={String(questionCount)}
          accessibilityLabel={t('games.explore.openQuestions', { count: questionCount })}
          onPress={() => showCard('question', questionIndex)}
        />
      ) : null}
      {factIndex >= 0 ? (
        <IconButton
          variant="secondary"
          icon={BookOpen}
          label={t('games.explore.showFact')}
          onPress={() => showCard('fact', factIndex)}
        />
      ) : null}
    </>
  );
}

/** @param {{ index: number }} props */
export function FactCard({ index }) {
  const { t } = useTranslation();
  const { title, text } = useGame().route.facts[index];
  return <TextCard eyebrow={t('games.explore.fact')} color="accent" title={title} text={text} />;
}

/**
 * A question with its answers or, once it has been answered, the verdict.
 *
 * @param {{ index: number }} props
 */
export function QuestionCard({ index }) {
  const { t } = useTranslation();
  const { answers, correctIndex, explanation } = useGame().route.questions[index];
  const answerIndex = useGameValue((game) => game.answerIndexes[index]);
  if (answerIndex === null) return <OpenQuestion index={index} />;

  const isCorrect = answerIndex === correctIndex;
  return (
    <TextCard
      eyebrow={t(isCorrect ? 'games.explore.correct' : 'games.explore.wrong', {
        points: ANSWER_POINTS,
      })}
      color={isCorrect ? 'good' : 'caution'}
      title={answers[correctIndex]}
      text={explanation}
    />
  );
}

function OpenQuestion({ index }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { route, applyMove } = useGame();
  const { text, answers } = route.questions[index];
  const variant = useIsPanelSpacious() ? 'heading' : 'rowTitle';
  useAnnouncement(text);

  return (
    <Stack style={styles.question}>
      <Stack>
        <Text role="heading" variant="eyebrow" color="accent">
          {t('games.explore.questionNumber', {
            number: index + 1,
            totalCount: route.questions.length,
          })}
        </Text>
        <Text variant={variant} maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}>
          {text}
        </Text>
      </Stack>
      {answers.map((answer, answerIndex) => (
        <Touchable
          key={answer}
          onPress={() => applyMove((game) => answerQuestion(game, index, answerIndex))}
          style={styles.answer}
        >
          <Text variant={variant} maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} align="center">
            {answer}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

function TextCard({ eyebrow, color, title, text }) {
  const { t } = useTranslation();
  const { applyMove } = useGame();
  useAnnouncement(`${eyebrow}. ${title}. ${text}`);
  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Stack fill>
          <Text variant="eyebrow" color={color}>
            {eyebrow}
          </Text>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Stack>
        <IconButton
          variant="secondary"
          icon={X}
          label={t('games.explore.closeCard')}
          onPress={() => applyMove(closeCard)}
        />
      </Row>
      <Text maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}>{text}</Text>
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  question: { gap: 6 },
  answer: {
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.row,
    borderColor: colors.button,
    backgroundColor: colors.accentTint,
  },
}));
