import type { ChatView } from '@messenger/client';
import { MEMBER_PAGE_SIZE, memberEndpoints } from '@messenger/protocol';
import { useCallback, useEffect } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useAppSelector } from '../../store/store';
import { useRemoteQuery } from '../../store/use-remote-query';
import { formatMemberCount } from '../chats/chat-display';

/** Returns no ids unless the chat is a group whose members fit in one page. */
function useOtherMemberIds({ id: chatId, type, memberCount }: ChatView): string[] | undefined {
  const { api, userId } = useClient();
  const fetchMemberIds = useCallback(async () => {
    if (type !== 'group' || memberCount > MEMBER_PAGE_SIZE) return undefined;
    const { members } = await api.sendRequest(memberEndpoints.listMembers, {
      params: { chatId },
      querystring: {},
    });
    return members.map(({ user }) => user.id).filter((memberId) => memberId !== userId);
  }, [api, userId, chatId, type, memberCount]);
  return useRemoteQuery(fetchMemberIds).data;
}

/** Returns "4 members", or "4 members, 2 online" while another member is online. The count includes this user. */
export function useMemberCountText(chat: ChatView): string {
  const { presence } = useClient();
  const memberIds = useOtherMemberIds(chat);
  useEffect(() => memberIds && presence.watchUsers(memberIds), [presence, memberIds]);
  const otherOnlineCount = useAppSelector(
    ({ activity }) =>
      memberIds?.filter((memberId) => (activity.presences[memberId]?.status ?? 'offline') !== 'offline')
        .length,
  );
  const members = formatMemberCount(chat);
  return otherOnlineCount
    ? t('chats.membersOnline', { members, onlineCount: otherOnlineCount + 1 })
    : members;
}
