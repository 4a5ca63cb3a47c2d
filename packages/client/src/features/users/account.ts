import { type Account, type AccountChanges, authEndpoints, userEndpoints } from '@messenger/protocol';
import { z } from 'zod';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';

export function storeAccount({ session }: ClientContext, { user }: { user: Account }): void {
  session.next({ ...session.value, user });
}

/** Keeps the cached account equal to the server's, which another device can change. */
export function startAccountSync(context: ClientContext): void {
  const task = new BackgroundTask(context, context.lifetime, async () => {
    const cachedAccount = context.session.value.user;
    const response = await context.api.sendRequest(userEndpoints.getAccount, {});
    // An account that was stored during the request can be newer than the response.
    if (context.session.value.user === cachedAccount) storeAccount(context, response);
    else task.requestRun();
  });
  context.lifetime.add(context.gateway.connected.subscribe(() => task.requestRun()));
  context.gateway.addEventListener('accountChanged', z.unknown(), () => task.requestRun());
}

export async function updateAccount(context: ClientContext, changes: AccountChanges): Promise<void> {
  storeAccount(context, await context.api.sendRequest(userEndpoints.updateAccount, { body: changes }));
}

export async function verifyEmail(context: ClientContext, code: string): Promise<void> {
  storeAccount(context, await context.api.sendRequest(authEndpoints.verifyEmail, { body: { code } }));
}

export async function changePassword(
  context: ClientContext,
  passwords: { currentPassword?: string; code?: string; newPassword: string },
): Promise<void> {
  storeAccount(context, await context.api.sendRequest(authEndpoints.changePassword, { body: passwords }));
}
