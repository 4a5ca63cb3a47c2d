import {
  addOwnReceiptListener,
  type Client,
  type SessionManager,
  startPushTokenSync,
} from '@messenger/client';
import type { ChatReadData, PushToken } from '@messenger/protocol';
import { filter, merge, mergeMap, skip } from 'rxjs';
import type { AppDependencies } from '../../platform/app-dependencies';
import { startBadgeSync } from './badge-sync';
import { dismissNotifications, dismissReadNotifications } from './dismiss-notifications';

function registerTokens(client: Client, { notifications, systemCallUi }: AppDependencies): void {
  // On Android, calls and notifications share one FCM token.
  const voipTokens = systemCallUi.voipToken.pipe(
    mergeMap((voip): PushToken[] =>
      voip?.type === 'APNS_VOIP' ? [{ type: 'apnsVoip', token: voip.token }] : [],
    ),
  );
  startPushTokenSync(client, voipTokens);
  startPushTokenSync(client, notifications.pushToken);
  client.lifetime.add(
    client.gateway.connected.subscribe(() => void notifications.requestPushToken().catch(client.reportError)),
  );
}

function startDismissal(client: Client, { notifications, isForeground }: AppDependencies): void {
  function dismissIfRead(chatId?: string): void {
    dismissReadNotifications(client, notifications, chatId).catch(client.reportError);
  }
  const resumed = merge(client.gateway.connected, isForeground.pipe(skip(1), filter(Boolean)));
  client.lifetime.add(resumed.subscribe(() => dismissIfRead()));
  addOwnReceiptListener(client, dismissIfRead);
}

/** Keeps the push tokens, the badge and the presented notifications up to date. It needs no screen. */
export function startNotifications(sessionManager: SessionManager, dependencies: AppDependencies): void {
  const { notifications, reportError } = dependencies;

  async function handleChatRead({ readChatId, badgeCount }: ChatReadData): Promise<void> {
    const client = sessionManager.client.value;
    if (!client) return;
    if (!client.isForeground.value) await notifications.setBadgeCount(badgeCount);
    await dismissReadNotifications(client, notifications, readChatId);
  }

  startBadgeSync(sessionManager, dependencies);
  notifications.registerChatReadTask(handleChatRead).catch(reportError);
  sessionManager.client.subscribe((client) => {
    if (client) {
      registerTokens(client, dependencies);
      startDismissal(client, dependencies);
    } else {
      dismissNotifications(notifications).catch(reportError);
    }
  });
  // A tap without a session belongs to the previous account, and must not open a chat after the next sign-in.
  notifications.tappedChatId.subscribe((chatId) => {
    if (chatId && !sessionManager.client.value) notifications.tappedChatId.next(null);
  });
}
