import { getLocales } from 'expo-localization';

/** The device's region, which supplies the country code of a national phone number. */
export function getRegionCode(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}
