import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

function renderText(text) {
  render(<Text>{text}</Text>);
  return screen.toJSON().children[0];
}

test.each([
  ['3 × 10 min at 240 W', '3 × 10\u00A0min at 240\u00A0W'],
  ['1:15 h · 81 TSS', '1:15\u00A0h · 81\u00A0TSS'],
  ['4:30 /km', '4:30\u00A0/km'],
  ['3.4 W/kg', '3.4\u00A0W/kg'],
])('in "%s", a no-break space joins each number to its unit', (text, expected) => {
  expect(renderText(text)).toBe(expected);
});

test('a word that starts like a unit may wrap away from a number', () => {
  expect(renderText('2 sessions, 3 Wednesdays')).toBe('2 sessions, 3 Wednesdays');
});
