import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildCourseWithoutElevation } from '../../../packages/training/testing/courses';
import { buildRiderState, buildRunningPlan } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { App } from '../../App';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

async function openCourse({ distanceM, thresholdPaceSPerKm }) {
  const course = { ...buildCourseWithoutElevation(distanceM), name: 'Park Run', route: '' };
  const plan = buildRunningPlan({ distanceM: 12_000, courseId: course.id });
  const riderState = { ...buildRiderState({ thresholdPaceSPerKm }), plan };
  const services = createTestServices(riderState, { [`/v1/courses/${course.id}`]: course });
  render(<App services={{ ...services, RouteMap: () => null }} />);
  fireEvent.press(await screen.findByText('Climbs and pacing', {}, { timeout: 20_000 }));
  await screen.findByText(course.name);
}

test("a runner's course has a finish range from the threshold pace", async () => {
  await openCourse({ distanceM: 12_000, thresholdPaceSPerKm: 300 });

  expect(screen.getByText('57 min to 1:06 h')).toBeOnTheScreen();
});

test('a runner without a threshold pace is asked for it', async () => {
  await openCourse({ distanceM: 12_000, thresholdPaceSPerKm: null });

  expect(screen.getByRole('button', { name: 'Enter my pace' })).toBeOnTheScreen();
});

test('a course that is too long for an estimate says so', async () => {
  await openCourse({ distanceM: 100_000, thresholdPaceSPerKm: 300 });

  expect(screen.getByText(/^Beyond 55 km/)).toBeOnTheScreen();
});
