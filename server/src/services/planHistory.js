import { ApiError } from '../errors.js';
import { findVersionDetail, hasPlan, listVersionSummaries } from '../repositories/planVersions.js';

/** @import { Dependencies } from '../types.js' */

/**
 * @param {Dependencies} dependencies
 * @param {{ userId: string, planId: string, beforeVersion?: number, limit: number }} request
 * @returns {Promise<{ versions: object[], nextBeforeVersion: number | null }>}
 */
export async function listPlanVersions({ pool }, { beforeVersion, limit, ...key }) {
  if (!(await hasPlan(pool, key))) throw new ApiError('notFound');
  // The extra row shows whether there is a next page.
  const rows = await listVersionSummaries(pool, key, { beforeVersion, limit: limit + 1 });
  const versions = rows.slice(0, limit);
  return { versions, nextBeforeVersion: rows.length > limit ? versions.at(-1).version : null };
}

/**
 * @param {Dependencies} dependencies
 * @param {{ userId: string, planId: string, version: number }} request
 * @returns {Promise<object>} The version with its changes and outlooks.
 */
export async function getPlanVersion({ pool }, { version, ...key }) {
  const detail = await findVersionDetail(pool, key, version);
  if (!detail) throw new ApiError('notFound');
  return detail;
}
