import type { ReportTargetType } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { lockChat, runChatChange } from '../chats/chat-change';
import { deleteForEveryone } from '../messages/delete-message';
import { createMessageNotFoundError, findMessage } from '../messages/message-queries';
import { storyTarget } from '../stories/report-target';
import { updateAccount } from '../users/accounts';
import { getUser } from '../users/profiles';
import type { ReportRow } from './tables';

export interface ReportTarget {
  /** Throws unless reporterId can see the target. */
  getSnapshot: (
    context: ServerContext,
    reporterId: string,
    targetId: string,
  ) => Promise<Pick<ReportRow, 'authorId' | 'content'>>;
  /** Must be idempotent, and must succeed if the target no longer exists. */
  removeContent: (context: ServerContext, targetId: string) => Promise<void>;
}

const userTarget: ReportTarget = {
  async getSnapshot({ database }, reporterId, userId) {
    const { displayName, username, avatarKey } = await getUser(database, reporterId, userId);
    return { authorId: userId, content: { displayName, username, avatarKey } };
  },

  async removeContent(context, userId) {
    await updateAccount(context, userId, { displayName: '', username: null, avatarKey: null });
  },
};

const messageTarget: ReportTarget = {
  async getSnapshot({ database }, reporterId, messageId) {
    const message = await findMessage(database, reporterId, messageId);
    if (!message || message.isDeleted) throw createMessageNotFoundError(messageId);
    const { kind, text, attachments } = message;
    // For a subscriber, message.senderId is the id of the channel.
    const { senderId } = await database
      .selectFrom('messages')
      .select('senderId')
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow();
    return {
      authorId: senderId,
      content: { kind, text, attachmentKeys: attachments?.map(({ key }) => key) },
    };
  },

  async removeContent(context, messageId) {
    const message = await context.database
      .selectFrom('messages')
      .select('chatId')
      .where((builder) => builder.and({ id: messageId, isDeleted: false }))
      .executeTakeFirst();
    if (!message) return;
    await runChatChange(context, message.chatId, async (change) => {
      await lockChat(change);
      const chat = await change.transaction
        .selectFrom('chats')
        .select('pinnedMessageId')
        .where('id', '=', message.chatId)
        .executeTakeFirst();
      if (chat) await deleteForEveryone(change, messageId, chat.pinnedMessageId);
    });
  },
};

export function getReportTarget(targetType: ReportTargetType): ReportTarget {
  switch (targetType) {
    case 'user':
      return userTarget;
    case 'message':
      return messageTarget;
    case 'story':
      return storyTarget;
  }
}
