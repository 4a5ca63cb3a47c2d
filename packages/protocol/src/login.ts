import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

// Zero-width and direction marks. Address books and mail clients put them around copied text.
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// The code point of the digit zero in the Arabic, Persian, Indic, Thai, Lao, Tibetan, Myanmar and Khmer scripts.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0,
];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts full-width characters and non-Latin digits to ASCII, and removes invisible characters. */
export function normalizeTypedText(input: string): string {
  return input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u0660-\u17e9]/g, toAsciiDigit)
    .trim();
}

/**
 * Returns input in E.164 format, or undefined if it is not a possible phone number.
 * A national number needs regionCode (ISO 3166-1 alpha-2).
 */
export function parsePhoneNumber(input: string, regionCode?: string): string | undefined {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const text = normalizeTypedText(input).replace(/^\(?(00|\+)/, '+');
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

export function createPhoneSchema(regionCode?: string): z.ZodType<string, string> {
  return z
    .string()
    .max(64)
    .transform((input) => parsePhoneNumber(input, regionCode))
    .pipe(z.string('expected a phone number with its country code'));
}

/** Groups the digits of an E.164 number for display. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export const emailSchema = z.string().overwrite(normalizeTypedText).toLowerCase().max(254).pipe(z.email());

/** Returns input as a lower-case e-mail address or an E.164 phone number, or undefined if it is neither. */
export function parseLogin(input: string, regionCode?: string): string | undefined {
  return emailSchema.safeParse(input).data ?? parsePhoneNumber(input, regionCode);
}

export function isEmailLogin(login: string): boolean {
  return login.includes('@');
}

export function createLoginSchema(regionCode?: string): z.ZodType<string, string> {
  return z
    .string()
    .max(320)
    .transform((input) => parseLogin(input, regionCode))
    .pipe(z.string('expected an e-mail address or a phone number with its country code'));
}
