import { z } from 'zod';

/** Expo inlines EXPO_PUBLIC_SERVER_URL into the bundle. `npm run dev` sets it to the computer's network address. */
export function getServerUrl(): string {
  const schema = z
    .string('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled')
    .regex(/^https?:\/\//);
  return schema.parse(process.env.EXPO_PUBLIC_SERVER_URL).replace(/\/+$/, '');
}
