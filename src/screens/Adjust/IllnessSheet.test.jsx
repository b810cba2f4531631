import { addDays, replanSessions } from '@peakward/training';
import { render, screen } from '@testing-library/react-native';
import { buildRiderState, TODAY } from '../../../test/app/builders';
import { createTestServices, readLastRequestBody } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

async function openStillIll({ pastDayCount, dayCount }) {
  const riderState = buildRiderState();
  const trigger = { type: 'reportIllness', startDate: addDays(TODAY, -pastDayCount), dayCount };
  const { plan } = replanSessions(riderState.plan, trigger, { today: TODAY, activities: [] });
  const services = createTestServices({ ...riderState, plan });
  render(<App services={services} />);
  await pressButton('Still ill');
  return services;
}

test('an illness of 60 days is not extended, and the sheet says how to go on', async () => {
  await openStillIll({ pastDayCount: 50, dayCount: 60 });

  expect(screen.getByRole('button', { name: 'Ill for 60 days' })).toBeOnTheScreen();
  expect(screen.getByText(/tap “Still ill” the day after/)).toBeOnTheScreen();
});

test.each([
  [60, 'Ill for 1 day', { startDate: TODAY, dayCount: 1 }],
  [61, 'Ill for 2 days', { startDate: addDays(TODAY, -1), dayCount: 2 }],
])(
  '%i days after its start, a second report follows without a gap',
  async (pastDayCount, buttonName, expected) => {
    const services = await openStillIll({ pastDayCount, dayCount: 60 });

    await pressButton(buttonName);

    const { trigger } = await readLastRequestBody(services.http, '/triggers');
    expect(trigger).toEqual({ type: 'reportIllness', ...expected });
  },
);
