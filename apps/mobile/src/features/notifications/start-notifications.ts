import {
  addOwnReceiptListener,
  type Client,
  type SessionManager,
  startPushTokenSync,
} from '@messenger/client';
import { type Chat, chatParamsSchema, type ChatReadData, type PushToken } from '@messenger/protocol';
import { filter, merge, mergeMap, skip } from 'rxjs';
import type { AppDependencies } from '../../platform/app-dependencies';
import { startBadgeSync } from './badge-sync';
import { dismissNotifications, dismissStaleNotifications } from './dismiss-notifications';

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

function isReadOrMuted({ unreadCount, settings }: Chat): boolean {
  return unreadCount === 0 || settings.isMuted;
}

function startDismissal(client: Client, { notifications, isForeground }: AppDependencies): void {
  function dismissIfStale(isStale: (chat: Chat) => boolean, chatId?: string): void {
    dismissStaleNotifications(client, notifications, isStale, chatId).catch(client.reportError);
  }
  const resumed = merge(client.gateway.connected, isForeground.pipe(skip(1), filter(Boolean)));
  client.lifetime.add(resumed.subscribe(() => dismissIfStale(isReadOrMuted)));
  addOwnReceiptListener(client, (chatId) => dismissIfStale(isReadOrMuted, chatId));
  // A notification from before the chat was muted or hidden would keep its text, and stay in Android's badge.
  client.gateway.addEventListener('chatChanged', chatParamsSchema, ({ chatId }) =>
    dismissIfStale((chat) => isReadOrMuted(chat) || chat.settings.isHidden, chatId),
  );
}

/** Keeps the push tokens, the badge and the presented notifications up to date. It needs no screen. */
export function startNotifications(sessionManager: SessionManager, dependencies: AppDependencies): void {
  const { notifications, reportError } = dependencies;

  async function handleChatRead({ readChatId, badgeCount }: ChatReadData): Promise<void> {
    const client = sessionManager.client.value;
    if (!client) return;
    if (!client.isForeground.value) await notifications.setBadgeCount(badgeCount);
    await dismissStaleNotifications(client, notifications, isReadOrMuted, readChatId);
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
  notifications.tappedNotification.subscribe((notification) => {
    if (notification && !sessionManager.client.value) notifications.tappedNotification.next(null);
  });
}
