import { notificationEndpoints, type PushToken } from '@messenger/protocol';
import type { Observable } from 'rxjs';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';

/** Registers the latest of tokens, which are all of one type, once per launch and after each rotation. */
export function startPushTokenSync(context: ClientContext, tokens: Observable<PushToken>): void {
  const { api, gateway, lifetime } = context;
  let latestToken: PushToken | undefined;
  let registeredToken: PushToken | undefined;

  const task = new BackgroundTask(context, lifetime, async () => {
    const body = latestToken;
    if (!body || body.token === registeredToken?.token) return;
    await api.sendRequest(notificationEndpoints.registerPushToken, { body });
    registeredToken = body;
  });
  lifetime.add(gateway.connected.subscribe(() => task.requestRun()));
  lifetime.add(
    tokens.subscribe((token) => {
      latestToken = token;
      task.requestRun();
    }),
  );
}
