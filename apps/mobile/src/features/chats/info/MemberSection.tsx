import { memberEndpoints } from '@messenger/protocol';
import { type ReactNode, useCallback, useEffect } from 'react';
import { filter } from 'rxjs';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRemotePages } from '../../../store/use-remote-pages';
import { TextButton } from '../../../ui/Button';
import { RequestState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { formatMemberCount } from '../chat-display';
import type { ChatProps } from '../ChatRoute';
import { MemberRow } from './MemberRow';

export function MemberSection({ chat }: ChatProps): ReactNode {
  const { api, chatInvalidated } = useClient();
  const chatId = chat.id;
  const { pages, loadNextPage, ...request } = useRemotePages(
    useCallback(
      (cursor?: string) =>
        api.sendRequest(memberEndpoints.listMembers, { params: { chatId }, querystring: { cursor } }),
      [api, chatId],
    ),
  );

  useEffect(() => {
    const subscription = chatInvalidated.pipe(filter((id) => id === chatId)).subscribe(request.reloadData);
    return () => subscription.unsubscribe();
  }, [chatInvalidated, chatId, request.reloadData]);

  return (
    <>
      <Section title={formatMemberCount(chat)}>
        {pages
          .flatMap((page) => page.members)
          .map((member) => (
            <MemberRow
              key={member.user.id}
              chat={chat}
              member={member}
              onChanged={() => chatInvalidated.next(chatId)}
            />
          ))}
        {loadNextPage && <TextButton label={t('chats.showMore')} onPress={loadNextPage} />}
      </Section>
      <RequestState {...request} />
    </>
  );
}
