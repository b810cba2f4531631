import { expect, test } from 'vitest';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

test('updating the profile keeps the omitted fields', async () => {
  const phone = await signInPhone(server);
  await phone.updateProfile({ ftpW: 250, weightKg: 72.5 });

  const { body } = await phone.updateProfile({ timeZone: 'Asia/Tokyo' }).expect(200);

  expect(body.user).toMatchObject({ ftpW: 250, weightKg: 72.5, timeZone: 'Asia/Tokyo' });
});

test('null clears the FTP', async () => {
  const phone = await signInPhone(server);
  await phone.updateProfile({ ftpW: 250 });

  const { body } = await phone.updateProfile({ ftpW: null }).expect(200);

  expect(body.user.ftpW).toBeNull();
});
