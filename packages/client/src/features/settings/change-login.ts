import { settingsEndpoints } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { storeAccount } from '../users/account';

/** A null phone removes the number. */
export async function changePhone(
  context: ClientContext,
  body: { phone: string | null; password: string },
): Promise<void> {
  storeAccount(context, await context.api.sendRequest(settingsEndpoints.changePhone, { body }));
}

export async function requestEmailChange(
  context: ClientContext,
  body: { email: string; password: string },
): Promise<void> {
  await context.api.sendRequest(settingsEndpoints.requestEmailChange, { body });
}

export async function confirmEmailChange(
  context: ClientContext,
  body: { email: string; code: string },
): Promise<void> {
  storeAccount(context, await context.api.sendRequest(settingsEndpoints.confirmEmailChange, { body }));
}

export async function removeEmail(context: ClientContext, body: { password: string }): Promise<void> {
  storeAccount(context, await context.api.sendRequest(settingsEndpoints.removeEmail, { body }));
}
