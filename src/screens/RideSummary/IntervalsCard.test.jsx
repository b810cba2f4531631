import { fireEvent, render, screen } from '@testing-library/react-native';
import { IntervalsCard } from './IntervalsCard';

const WARM_UP = { role: 'warmup', durationS: 600, targetPctFtp: 55 };
const EFFORT = { role: 'work', durationS: 600, targetPctFtp: 100 };
const INTERVALS = [WARM_UP, EFFORT, EFFORT, EFFORT];

// Each of the first steps is ridden at its target for the time in `durationsS`.
function renderRide(durationsS) {
  const steps = durationsS.map((durationS, index) => {
    const { role, targetPctFtp, durationS: plannedS } = INTERVALS[index];
    const powers = { targetPowerW: 2 * targetPctFtp, avgPowerW: 2 * targetPctFtp };
    return { index, role, targetPctFtp, plannedS, durationS, isTestStep: false, ...powers };
  });
  render(<IntervalsCard steps={steps} intervals={INTERVALS} />);
}

test('an effort keeps its number in a ride that ended early', () => {
  renderRide([600, 600, 600]);

  expect(screen.getByText('Threshold · 2 of 3')).toBeOnTheScreen();
});

test('an effort that is cut short is neither counted nor labelled as on target', () => {
  renderRide([600, 20]);

  expect(screen.getByText('0 of 1 effort on target')).toBeOnTheScreen();
  expect(screen.getByText('Cut short')).toBeOnTheScreen();
});

test('the steps between efforts are listed on request', () => {
  renderRide([600, 600]);
  expect(screen.queryByText('Warm-up')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show all 2 steps' }));

  expect(screen.getByText('Warm-up')).toBeOnTheScreen();
});

test('a ride without an effort lists every step', () => {
  renderRide([600]);

  expect(screen.getByText('Warm-up')).toBeOnTheScreen();
});
