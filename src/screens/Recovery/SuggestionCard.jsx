import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getKindLabel } from '../../coach';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { SessionThumbnail } from '../../components/SessionThumbnail';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay, formatWeekday } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import {
  ignoreRecoverySuggestion,
  selectEasierDay,
  selectIgnoredSuggestion,
  selectToday,
} from '../../store';
import { describeChange } from '../Changes/describeChange';
import { useRecoverySummary } from './useRecoverySummary';

/**
 * On a low day, offers to move or ease today's session. Renders nothing on any other day.
 *
 * @param {{ isHero?: boolean }} props `isHero` where the screen has no other lead card.
 */
export function SuggestionCard({ isHero = false }) {
  const { summary, todayStatus } = useRecoverySummary();
  const today = useSelector(selectToday);
  const { ignoredOn } = useSelector(selectIgnoredSuggestion);
  const isIgnored = ignoredOn === today || summary?.suggestionIgnoredOn === today;
  const isOffered = todayStatus === 'low' && !isIgnored;
  const suggestion = useSelector((state) => (isOffered ? selectEasierDay(state) : null));
  if (!suggestion) return null;

  const Container = isHero ? HeroCard : Card;
  return (
    <Container>
      <Suggestion {...suggestion} isHero={isHero} />
    </Container>
  );
}

function Suggestion({ session, trigger, changes, isHero }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const replan = useReplan();
  const resultingSession = changes.find(({ after }) => after?.id === session.id)?.after;
  const title = t(`recovery.suggestion.titles.${trigger.type}`, {
    kind: getKindLabel(session.kind),
    weekday: trigger.date && formatWeekday(trigger.date),
  });

  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="eyebrow" color={isHero ? 'accent' : 'caution'}>
          {t(isHero ? 'recovery.suggestion.eyebrow' : 'recovery.suggestion.todayEyebrow')}
        </Text>
        <Row gap="md">
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <SessionThumbnail session={resultingSession ?? session} />
        </Row>
      </Stack>
      <Stack role="list" gap="sm">
        {changes.map((change) => (
          <ChangeLine key={(change.after ?? change.before).id} change={change} changes={changes} />
        ))}
      </Stack>
      <Text variant="caption" color="secondary">
        {t('recovery.suggestion.note')}
      </Text>
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="secondary"
          label={t('recovery.suggestion.ignore')}
          onPress={() => dispatch(ignoreRecoverySuggestion())}
        />
        <Button
          fill
          isCompact
          variant={isHero ? 'primary' : 'tinted'}
          label={t('recovery.suggestion.accept')}
          onPress={() => replan(trigger)}
        />
      </Row>
    </Stack>
  );
}

function ChangeLine({ change, changes }) {
  const { t } = useTranslation();
  const { subject = formatDay(change.date), from, to } = describeChange(change, changes);
  return (
    <Row role="listitem" justify="space-between" wrap style={styles.change}>
      <Text variant="label">{subject}</Text>
      <Text variant="label" aria-label={from ? t('changes.fromTo', { from, to }) : to}>
        {from ? (
          <Text variant="caption" color="secondary">
            {from}
            {t('changes.arrow')}
          </Text>
        ) : null}
        {to}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, change: { columnGap: 12 } });
