import { DeviceMediaError, NetworkError } from '@messenger/client';
import { ApiError } from '@messenger/protocol';
import { errors } from './en/errors';
import { t } from './translate';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

export function getErrorCodeText(code: string): string {
  return t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}

export function isExpectedError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof NetworkError || error instanceof DeviceMediaError;
}

export function getErrorText(error: unknown): string {
  if (error instanceof ApiError || error instanceof DeviceMediaError) return getErrorCodeText(error.code);
  return t(error instanceof NetworkError ? 'errors.network' : 'errors.unknown');
}
