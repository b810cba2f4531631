import { render, screen } from '@testing-library/react-native';
import { RiddenGraph } from './RiddenGraph';

const PLANNED_S = 600;

test.each([
  [59, 'Stopped after 59 s'],
  [60, 'Stopped after 1 min'],
  [130, 'Stopped after 2 min'],
])('a ride that ends after %i s reads "%s"', (durationS, expectedText) => {
  const snapshot = {
    durationS,
    plannedS: PLANNED_S,
    intervals: [{ role: 'warmup', durationS: PLANNED_S, targetPctFtp: 55 }],
    stepIndex: 0,
    stepRemainingS: PLANNED_S - durationS,
  };

  render(<RiddenGraph snapshot={snapshot} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
