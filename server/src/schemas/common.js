import { LIMITS } from '@peakward/training';
import { z } from 'zod';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
const YEAR_MESSAGE = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;
const CONTROL_OR_LONE_SURROGATE = /[\p{Cc}\p{Cs}]/u;

function hasSupportedYear(isoText) {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/**
 * @param {{ min: number, max: number }} range An entry of `LIMITS`.
 * @returns {z.ZodNumber}
 */
export function createRangeSchema({ min, max }) {
  return z.number().min(min).max(max);
}

/**
 * Adds the fields that every outbox command carries.
 *
 * @param {z.ZodRawShape} shape
 * @returns {z.ZodObject}
 */
export function createCommandSchema(shape) {
  return z.object({ commandId: commandIdSchema, raisedOn: localDateSchema, ...shape });
}

export const localDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine(hasSupportedYear, YEAR_MESSAGE);

export const commandIdSchema = z.string().regex(/^[A-Za-z0-9_-]{8,64}$/);

/** The id of a session, an activity or a race: printable ASCII without spaces. */
export const entityIdSchema = z.string().regex(/^[!-~]{1,128}$/);

export const printableTextSchema = z
  .string()
  .refine((text) => !CONTROL_OR_LONE_SURROGATE.test(text), 'Expected printable characters');

export const nameSchema = printableTextSchema.min(LIMITS.nameLength.min).max(LIMITS.nameLength.max);

export const sportSchema = z.enum(['cycle', 'run']);

export const factsSchema = z.record(z.string(), z.unknown());

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string(), facts: factsSchema }) })
  .meta({ id: 'ErrorResponse' });
