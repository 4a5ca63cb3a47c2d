import { observeUsers } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { useMemo } from 'react';
import { EMPTY } from 'rxjs';
import { useClient } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';

export function useUser(userId: string | undefined): User | undefined {
  const client = useClient();
  const userById = useObservable(
    useMemo(() => (userId ? observeUsers(client, [userId]) : EMPTY), [client, userId]),
  );
  return userId ? userById?.[userId] : undefined;
}
