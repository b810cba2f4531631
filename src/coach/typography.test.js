import coach from '../i18n/en/coach.json';
import runnerWording from '../i18n/en/runnerWording.json';

test("the coach's texts use the typographic apostrophe, as the other screens do", () => {
  expect(JSON.stringify([coach, runnerWording]).match(/\w*'\w*/g)).toBeNull();
});
