import { boxHill } from './boxHill';
import { chapmansPeak } from './chapmansPeak';
import { craterLake } from './craterLake';
import { montVentoux } from './montVentoux';
import { mountFuji } from './mountFuji';
import { muur } from './muur';
import { saCalobra } from './saCalobra';
import { stelvio } from './stelvio';

/** @type {import('./types').GameRoute[]} */
export const GAME_ROUTES = [
  montVentoux,
  chapmansPeak,
  mountFuji,
  saCalobra,
  muur,
  craterLake,
  stelvio,
  boxHill,
];

/**
 * @param {string} id
 * @returns {import('./types').GameRoute | undefined}
 */
export function findGameRoute(id) {
  return GAME_ROUTES.find((route) => route.id === id);
}
