import { describe, expect, test } from 'vitest';
import { CredentialsRejectedError } from '../../src/providers/errors.js';
import { recoveryValuesSchema } from '../../src/schemas/recovery.js';

const RANGE = { firstDate: '2027-02-20', lastDate: '2027-03-01' };

/**
 * Declares the tests that every provider's `listRecoveryDays` must pass.
 *
 * @param {string} name
 * @param {() => Promise<{ provider: object, account: object }>} linkAccount Called for each test.
 * @returns {void}
 */
export function describeRecoveryContract(name, linkAccount) {
  async function listDays() {
    const { provider, account } = await linkAccount();
    return provider.listRecoveryDays(account, RANGE);
  }

  describe(name, () => {
    test('lists valid recovery days, if any', async () => {
      expect(recoveryValuesSchema.array().safeParse(await listDays()).error).toBeUndefined();
    });

    test('lists each date of the range at most once, and no other', async () => {
      const dates = (await listDays()).map(({ date }) => date);

      const datesInRange = dates.filter(
        (date) => date >= RANGE.firstDate && date <= RANGE.lastDate,
      );
      expect(dates).toEqual([...new Set(datesInRange)]);
    });

    test('rejects the credentials after unlink', async () => {
      const { provider, account } = await linkAccount();

      await provider.unlink(account);

      await expect(provider.listRecoveryDays(account, RANGE)).rejects.toThrow(
        CredentialsRejectedError,
      );
    });
  });
}
