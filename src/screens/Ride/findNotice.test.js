import { findNotice } from './findNotice';

const RIDING = { status: 'riding', stepIndex: 0 };
const CONNECTED = { radioState: 'on', trainerStatus: 'connected', controlStatus: 'active' };

test.each([
  [undefined, {}, {}],
  ['autoPaused', { status: 'autoPaused' }, {}],
  ['journalFailing', { isJournalFailing: true }, {}],
  ['ergReleased', { isErgReleased: true }, {}],
  ['ftpAssumed', { isFtpAssumed: true }, {}],
  ['trainerDropped', {}, { trainerStatus: 'reconnecting' }],
  ['controlLost', {}, { controlStatus: 'lost' }],
  ['radioOff', {}, { radioState: 'off', trainerStatus: 'disconnected' }],
])('the notice is %s for the ride %j and the devices %j', (expectedKey, ride, devices) => {
  expect(findNotice({ ...RIDING, ...ride }, { ...CONNECTED, ...devices })?.key).toBe(expectedKey);
});

test('a paused ride can be finished whatever else is wrong', () => {
  const ride = { ...RIDING, status: 'paused', isJournalFailing: true };

  expect(findNotice(ride, { radioState: 'off' }).action).toBe('finish');
});
