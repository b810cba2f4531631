import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSessionTitle } from '../../coach';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { selectPlan } from '../../store';

const RATINGS = ['tooEasy', 'justRight', 'tooHard', 'notFinished'];

/**
 * Asks how a done session felt. The answer steers the next session of its kind.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function RatingCard({ session }) {
  const { t } = useTranslation();
  const replan = useReplan();
  const rating = useSelector((state) => selectPlan(state).ratingBySessionId[session.id]);
  return (
    <Card>
      <Stack gap="md">
        <Stack>
          <Text role="heading" variant="heading">
            {t('session.ratingTitle')}
          </Text>
          <Text variant="caption" color="secondary">
            {[getSessionTitle(session), formatDay(session.date)].join(' · ')}
          </Text>
        </Stack>
        <ChoiceGroup
          label={t('session.ratingTitle')}
          options={RATINGS.map((value) => ({ value, label: t(`session.ratings.${value}`) }))}
          value={rating}
          onChange={(value) =>
            replan({ type: 'rateSession', sessionId: session.id, rating: value })
          }
        />
      </Stack>
    </Card>
  );
}
