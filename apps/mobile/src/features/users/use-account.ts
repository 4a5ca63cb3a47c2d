import type { Account } from '@messenger/protocol';
import { useAppSelector } from '../../store/store';

export function useAccount(): Account {
  const account = useAppSelector((state) => state.session.account);
  if (!account) throw new Error('useAccount was called before the first session started');
  return account;
}
