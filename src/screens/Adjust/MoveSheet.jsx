import { addDays, isActiveSession } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSessionTitle } from '../../coach';
import { FitBadge } from '../../components/FitBadge';
import { List, ListRow } from '../../components/ListRow';
import { formatDay } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { checkMove } from '../../plan/checkMove';
import { findRangeOn } from '../../plan/dateRanges';
import { selectPlan, selectPlanContext } from '../../store';
import { SessionSheet } from './SessionSheet';
import { useRouteSession } from './useRouteSession';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 1, 2, 3, 4, 5, 6, 7];

/** The days around a session, each with whether it fits: the tap alternative to dragging. */
export function MoveSheet() {
  const { t } = useTranslation();
  const session = useRouteSession();
  const plan = useSelector(selectPlan);
  const context = useSelector(selectPlanContext);
  const replan = useReplan({ closes: 'sheet' });
  const dates = DAY_OFFSETS.map((offset) => addDays(session.date, offset)).filter(
    (date) => date >= context.today,
  );

  function renderDay(date) {
    const move = { sessionId: session.id, date };
    const fit = checkMove(plan, move, context);
    const occupant = plan.sessions.find((other) => other.date === date && isActiveSession(other));
    const emptyDayKey = findRangeOn(plan.timeOff, date) ? 'timeOff.label' : 'plan.restDay';
    return (
      <ListRow
        key={date}
        title={formatDay(date)}
        subtitle={occupant ? getSessionTitle(occupant) : t(emptyDayKey)}
        accessory={<FitBadge fit={fit} />}
        onPress={fit.isAllowed ? () => replan({ type: 'moveSession', ...move }) : undefined}
      />
    );
  }

  return (
    <SessionSheet session={session} title={t('adjust.moveTitle')}>
      <List>{dates.map(renderDay)}</List>
    </SessionSheet>
  );
}
