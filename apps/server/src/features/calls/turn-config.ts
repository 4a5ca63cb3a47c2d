import { z } from 'zod';

const iceUrlSchema = z
  .string()
  .trim()
  .regex(/^(stun|turns?):[^\s/]+$/, 'expected a URL such as turn:turn.example.com:3478');

export const turnVariables = {
  TURN_URLS: z
    .string()
    .transform((urls) => urls.split(','))
    .pipe(z.array(iceUrlSchema))
    .optional(),
  TURN_SECRET: z.string().min(32).optional(),
};

export const turnVariablesCheck = z.refine<{ TURN_URLS?: string[]; TURN_SECRET?: string }>(
  ({ TURN_URLS, TURN_SECRET }) => (TURN_URLS === undefined) === (TURN_SECRET === undefined),
  'expected both TURN_URLS and TURN_SECRET, or neither',
);
