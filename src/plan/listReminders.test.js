import { replanSessions } from '@peakward/training';
import { buildRiderState, TODAY } from '../../test/app/builders';
import { listReminders } from './listReminders';

const RIDER = { today: TODAY, sport: 'cycle', units: 'metric', ftpW: 250 };
const SCHEDULE = { time: '07:00', nowMs: 0 };

const listReminderIds = (plan) => listReminders(plan, RIDER, SCHEDULE).map(({ id }) => id);

test('a day with a session has a reminder', () => {
  expect(listReminderIds(buildRiderState().plan)).toContain(`reminder-${TODAY}`);
});

test('a day of illness has no reminder', () => {
  const { plan } = replanSessions(
    buildRiderState().plan,
    { type: 'reportIllness', startDate: TODAY, dayCount: 2 },
    { today: TODAY, activities: [] },
  );

  expect(listReminderIds(plan)).not.toContain(`reminder-${TODAY}`);
});
