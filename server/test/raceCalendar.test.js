import { describe, expect, test, vi } from 'vitest';
import { expectError } from './support/assertions.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const PATH = '/v1/race-calendar';
const EVENT = {
  externalId: 'event-1',
  name: 'Harbour Crit',
  start: '2027-03-02T18:10:00Z',
  type: 'race',
  profile: 'punchy',
  category: 'C',
  durationS: 2400,
  distanceM: 24_000,
  ascentM: null,
};

async function onboardLinked(events) {
  const { phone } = await onboardRider(server);
  await phone.linkProvider('racingPlatform');
  const provider = server.providers.racingPlatform;
  if (events) vi.spyOn(provider, 'listEvents').mockResolvedValue(events);
  return { phone, provider };
}

describe('the race calendar', () => {
  test('covers three weeks from now', async () => {
    const { phone } = await onboardLinked();

    const { events } = await phone.getBody(PATH);

    expect([events[0].start, events.at(-1).start]).toEqual([
      '2027-03-01T12:10:00Z',
      '2027-03-22T06:30:00Z',
    ]);
  });

  test('is in order of start, whatever the offset', async () => {
    const earlier = { ...EVENT, externalId: 'event-2', start: '2027-03-02T19:00:00+02:00' };
    const { phone } = await onboardLinked([EVENT, earlier]);

    expect((await phone.getBody(PATH)).events).toEqual([earlier, EVENT]);
  });

  test('leaves out an event that is too long to add', async () => {
    const { phone } = await onboardLinked([{ ...EVENT, durationS: 43_200 }, EVENT]);

    expect((await phone.getBody(PATH)).events).toEqual([EVENT]);
  });

  test('shortens a name to 80 characters', async () => {
    const { phone } = await onboardLinked([{ ...EVENT, name: 'x'.repeat(200) }]);

    expect((await phone.getBody(PATH)).events[0].name).toHaveLength(80);
  });

  test('names the platform to a rider who has not linked it', async () => {
    await onboardLinked();
    const { phone } = await onboardRider(server, { email: 'other@example.com' });

    expect(await phone.getBody(PATH)).toEqual({
      status: 'unlinked',
      platformName: 'Pixel Circuit',
      events: [],
    });
  });

  test('says when no platform is configured', async () => {
    const { phone } = await onboardRider(server);
    delete server.providers.racingPlatform;

    expect(await phone.getBody(PATH)).toMatchObject({ status: 'notConfigured' });
  });

  test('says when the platform has revoked access', async () => {
    const { phone, provider } = await onboardLinked();
    provider.mode = 'expired';

    expect(await phone.getBody(PATH)).toMatchObject({ status: 'expired', events: [] });
  });

  test('reports an outage of the platform', async () => {
    const { phone, provider } = await onboardLinked();
    provider.mode = 'failing';

    expectError(await phone.request('get', PATH), 503, 'providerUnavailable');
  });
});
