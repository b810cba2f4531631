import { FAKE_PLATFORMS } from '../dev/providers/fakeData.js';
import { createFakeProviders } from '../dev/providers/fakeProvider.js';
import { describeRecoveryContract } from './support/recoveryProviderContract.js';

const OPTIONS = {
  clock: { now: () => new Date('2027-03-01T12:00:00Z') },
  baseUrl: 'http://localhost',
};

for (const [providerId, { name }] of Object.entries(FAKE_PLATFORMS)) {
  describeRecoveryContract(name, async () => {
    const provider = createFakeProviders(OPTIONS)[providerId];
    return {
      provider,
      account: { credentials: await provider.link({ code: provider.issueCode() }) },
    };
  });
}
