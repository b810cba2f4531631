import { FAKE_PLATFORMS } from '../dev/providers/fakeData.js';
import { createFakeProviders } from '../dev/providers/fakeProvider.js';
import { describeProviderContract } from './support/providerContract.js';

const OPTIONS = {
  clock: { now: () => new Date('2027-03-01T12:00:00Z') },
  baseUrl: 'http://localhost',
};

for (const [providerId, platform] of Object.entries(FAKE_PLATFORMS)) {
  describeProviderContract(platform, () => {
    const provider = createFakeProviders(OPTIONS)[providerId];
    return {
      provider,
      consent: async () => provider.issueCode(),
      listSessions: async () => provider.listSessions(),
      causeOutage: () => {
        provider.mode = 'failing';
      },
    };
  });
}
