import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { describeLesson } from './analysisText';

/**
 * What the rider can do differently, or keep doing, in the next race.
 *
 * @param {{ lessons: import('./analysisText').RaceAnalysis['lessons'] }} props
 */
export function LessonsCard({ lessons }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack>
        <Text role="heading" variant="eyebrow" color="accent">
          {t('races.analysis.lessonsTitle')}
        </Text>
        <List>
          {lessons.map(describeLesson).map(({ title, body }) => (
            <ListRow key={title} title={title} subtitle={body} />
          ))}
        </List>
      </Stack>
    </Card>
  );
}
