import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatLongDay } from '../../format';
import { selectPlan, selectPlanId } from '../../store';
import { ChangeList } from '../Changes/ChangeList';
import { describeCause } from '../Changes/describeCause';
import { OutlookSummary } from '../Changes/OutlookSummary';
import { QueryFallback } from '../Loading/QueryFallback';

/**
 * One stored version: its cause, what it meant for the goal, and its changes.
 *
 * @param {{ navigation: object, route: { params: { version: number } } }} props
 */
export function PlanVersionScreen({ navigation, route }) {
  const { version } = route.params;
  const { t } = useTranslation();
  const planId = useSelector(selectPlanId);
  const goalDate = useSelector(selectPlan).settings.goalEvent.date;
  const query = api.endpoints.getPlanVersion.useQuery({ planId, version });
  const { data } = query;

  return (
    <Screen
      header={<BackHeader title={t('history.version', { version })} onBack={navigation.goBack} />}
    >
      {data ? (
        <>
          <Stack gap="xs">
            <Text role="heading" variant="title">
              {describeCause(data.cause)}
            </Text>
            <Text color="secondary">{formatLongDay(data.appliedOn)}</Text>
          </Stack>
          <Card>
            <OutlookSummary
              before={data.outlookBefore}
              after={data.outlookAfter}
              isGoalAhead={data.appliedOn <= goalDate}
            />
            {data.changes.length > 0 ? (
              <ChangeList changes={data.changes} />
            ) : (
              <Text color="secondary">{t('history.firstVersion')}</Text>
            )}
          </Card>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
