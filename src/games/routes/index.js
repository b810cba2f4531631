import { montVentoux } from './montVentoux';

/** @type {import('./types').GameRoute[]} */
export const GAME_ROUTES = [montVentoux];

/**
 * @param {string} id
 * @returns {import('./types').GameRoute | undefined}
 */
export function findGameRoute(id) {
  return GAME_ROUTES.find((route) => route.id === id);
}
