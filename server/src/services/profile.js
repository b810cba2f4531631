import { saveProfile } from '../repositories/users.js';
import { runCommand } from './commands.js';

/**
 * @param {import('../types.js').Dependencies} dependencies
 * @param {import('../types.js').Command & { profile: object }} command Omitted fields keep their value.
 * @returns {Promise<import('../types.js').RiderState>}
 */
export function updateProfile(dependencies, command) {
  return runCommand(dependencies, command, ({ client, user }) =>
    saveProfile(client, { ...user, ...command.profile }),
  );
}
