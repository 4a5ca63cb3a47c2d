import { type ChatView, observeChatList, openDirectChat } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { type ReactNode, useMemo, useState } from 'react';
import { useClient } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';
import { type SelectionOption, type SelectionProps, SelectionScreen } from '../../ui/SelectionScreen';
import { useLocalSearch } from '../contacts/use-search';
import { toUserOption } from '../contacts/UserPicker';
import { canCompose } from './can-compose';
import { formatMemberCount, getChatAvatar } from './chat-display';

const RECENT_CHAT_COUNT = 20;

type Recipient = ChatView | User;

function toChatOption(chat: ChatView): SelectionOption<Recipient> {
  return chat.peer
    ? toUserOption(chat.peer)
    : { subject: getChatAvatar(chat), subtitle: formatMemberCount(chat), value: chat };
}

/** A screen that selects chats in which the user can post, and submits their ids. It never lists a hidden chat. */
export function ChatPicker({ onSubmit, ...props }: SelectionProps<string>): ReactNode {
  const client = useClient();
  const [query, setQuery] = useState('');
  const recentChats = useObservable(useMemo(() => observeChatList(client, RECENT_CHAT_COUNT), [client]));
  const { results, loadMore } = useLocalSearch(query);

  function listOptions(): SelectionOption<Recipient>[] | undefined {
    if (!results || !recentChats) return undefined;
    const chats = [...(query ? [] : recentChats.chats), ...results.chats].filter(canCompose);
    const options = [...chats.map(toChatOption), ...results.users.map(toUserOption)];
    return [...new Map(options.map((option) => [option.subject.id, option])).values()];
  }

  async function submitRecipients(recipients: Recipient[]): Promise<void> {
    const chatIds = recipients.map(async (recipient) =>
      'type' in recipient ? recipient.id : openDirectChat(client, recipient),
    );
    await onSubmit(await Promise.all(chatIds));
  }

  return (
    <SelectionScreen
      {...props}
      options={listOptions()}
      query={query}
      onChangeQuery={setQuery}
      onEndReached={loadMore}
      onSubmit={submitRecipients}
    />
  );
}
