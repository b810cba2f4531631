import { addDays } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import { askCoach, findMessage, listMessages, listTypes, sendCommand } from './support/coach.js';
import { SETTINGS } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const TUESDAY = '2027-03-02';
const RACE = { id: 'race-1', date: TUESDAY, durationS: 2700 };

const tickItem = (phone, key, item, isChecked = true) =>
  sendCommand(server, phone, '/v1/coach/checklist-ticks', { key, item, isChecked });

describe('the feed', () => {
  test('gets the briefing unasked in race week', async () => {
    const { phone } = await onboardRider(server);
    const goalEvent = { ...SETTINGS.goalEvent, date: '2027-03-14' };
    await phone.createPlan({ ...SETTINGS, goalEvent }).expect(200);
    expect(await listTypes(phone)).not.toContain('briefing');

    server.clock.setDate('2027-03-08');

    expect((await listMessages(phone))[0]).toMatchObject({ type: 'briefing', isAsked: false });
  });

  test('gets the briefing unasked on the day before a virtual race', async () => {
    const { phone, planId } = await onboardRider(server);
    await phone.sendTrigger(planId, { type: 'addRace', race: RACE }).expect(200);

    const { facts } = await findMessage(phone, 'briefing');

    expect(facts).toMatchObject({ eventDate: TUESDAY, setting: 'virtual' });
  });

  test('loses the briefing of a removed race', async () => {
    const { phone, planId } = await onboardRider(server);
    await phone.sendTrigger(planId, { type: 'addRace', race: RACE }).expect(200);
    expect(await listTypes(phone)).toContain('briefing');

    await phone.sendTrigger(planId, { type: 'removeRace', raceId: RACE.id }).expect(200);

    expect(await listTypes(phone)).not.toContain('briefing');
  });

  test('loses the briefing of a goal that moved to another date', async () => {
    const { phone, planId } = await onboardRider(server);
    await askCoach(server, phone, 'briefing').expect(200);
    expect(await listTypes(phone)).toContain('briefing');
    const goalEvent = { ...SETTINGS.goalEvent, date: addDays(SETTINGS.goalEvent.date, 7) };

    await phone
      .sendTrigger(planId, { type: 'changeSettings', settings: { ...SETTINGS, goalEvent } })
      .expect(200);

    expect(await listTypes(phone)).not.toContain('briefing');
  });

  test('keeps the briefing of a goal whose plan was rebuilt', async () => {
    const { phone, planId } = await onboardRider(server);
    await askCoach(server, phone, 'briefing').expect(200);
    const settings = { ...SETTINGS, hoursPerWeek: SETTINGS.hoursPerWeek - 1 };

    await phone.sendTrigger(planId, { type: 'changeSettings', settings }).expect(200);

    expect(await listTypes(phone)).toContain('briefing');
  });
});

describe('a checklist', () => {
  async function onboardWithBriefing() {
    const { phone } = await onboardRider(server);
    await askCoach(server, phone, 'briefing').expect(200);
    return { phone, key: (await findMessage(phone, 'briefing')).key };
  }

  test('keeps its ticks when the briefing is asked for again', async () => {
    const { phone, key } = await onboardWithBriefing();
    for (const item of ['bike', 'kit', 'kit']) await tickItem(phone, key, item).expect(200);
    await tickItem(phone, key, 'bike', false).expect(200);

    await askCoach(server, phone, 'briefing').expect(200);

    expect((await findMessage(phone, 'briefing')).checkedItems).toEqual(['kit']);
  });

  describe('of another rider', () => {
    async function onboardOtherRider() {
      const { key } = await onboardWithBriefing();
      const { phone } = await onboardRider(server, { email: 'other@example.com' });
      return { phone, key };
    }

    test('is not in the feed', async () => {
      const { phone } = await onboardOtherRider();

      expect(await listTypes(phone)).toEqual(['weekAhead']);
    });

    test('cannot be ticked', async () => {
      const { phone, key } = await onboardOtherRider();

      expectError(await tickItem(phone, key, 'bike'), 404, 'notFound');
    });
  });
});
