import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { userSchema } from './rider.js';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const emailCodeSchema = z
  .string()
  .regex(new RegExp(`^[0-9]{${LIMITS.signInCodeLength.max}}$`));

export const authSessionSchema = z.object({ token: z.string(), user: userSchema });
