jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let activity;
let keepAwake;

beforeEach(() => {
  // The adapter counts its activations in module state.
  jest.resetModules();
  keepAwake = require('./keepAwake').keepAwake;
  const { activateKeepAwakeAsync, deactivateKeepAwake } = require('expo-keep-awake');

  // Follows the library's ExpoKeepAwakeManager.kt, whose tags outlive an activity.
  const tags = new Set();
  activity = { isScreenKeptOn: false };
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    if (tags.size === 0) activity.isScreenKeptOn = true;
    tags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    if (!activity) throw new Error('The current activity is no longer available.');
    if (tags.delete(tag) && tags.size === 0) activity.isScreenKeptOn = false;
  });
});

test('the screen stays on until the last of two callers deactivates', async () => {
  await keepAwake.activate();
  await keepAwake.activate();

  await keepAwake.deactivate();
  expect(activity.isScreenKeptOn).toBe(true);

  await keepAwake.deactivate();
  expect(activity.isScreenKeptOn).toBe(false);
});

test('a deactivation that does not wait for its activation releases the screen', async () => {
  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);

  expect(activity.isScreenKeptOn).toBe(false);
});

test('the screen stays on in the activity that follows a destroyed one', async () => {
  await keepAwake.activate();
  activity = null;
  await expect(keepAwake.deactivate()).rejects.toThrow();
  activity = { isScreenKeptOn: false };

  await keepAwake.activate();

  expect(activity.isScreenKeptOn).toBe(true);
});

test('a deactivation without an activation does not keep a later one on', async () => {
  await keepAwake.deactivate();

  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(activity.isScreenKeptOn).toBe(false);
});
