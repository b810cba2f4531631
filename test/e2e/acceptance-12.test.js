import { expect, test } from './fixtures.js';
import { enterName, hostGroupRide, openLink } from './groupFlows.js';

const MAX_JOIN_DELAY_MS = 3000;

test("a rider who opens the link is in the host's lobby within 3 s", async ({
  phone: host,
  secondPhone: guest,
}) => {
  await host.launchAs('subscriber');
  await guest.launchAs('free');
  const inviteUrl = await hostGroupRide(host, 'Anna');

  await openLink(guest, inviteUrl);

  await expect(host.getText('2 of 10 riders')).toBeVisible({ timeout: MAX_JOIN_DELAY_MS });
  await expect(guest.getText('Waiting for Anna')).toBeVisible();
  await enterName(guest, 'Ben');
  await expect(host.getText(/^Ben$/)).toBeVisible();
});
