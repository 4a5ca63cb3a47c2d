import { type ChatView, type GameView, observeGame } from '@messenger/client';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useObservable } from '../../store/use-observable';

export interface GameProps {
  chat: ChatView;
  game: GameView;
}

/** Returns the chat's latest game, null if it has none, and undefined until the database has been read. */
export function useGame(chatId: string): GameView | null | undefined {
  const client = useClient();
  return useObservable(useMemo(() => observeGame(client, chatId), [client, chatId]));
}

export function navigateToGame(chatId: string): void {
  router.navigate(`/chats/${chatId}/game`);
}

/** Like useRunAction, with the state for disabling a button while its request is in progress. */
export function useGameRequest(): { isPending: boolean; runRequest: (request: Promise<void>) => void } {
  const runAction = useRunAction();
  const [isPending, setIsPending] = useState(false);
  function runRequest(request: Promise<void>): void {
    setIsPending(true);
    runAction(request.finally(() => setIsPending(false)));
  }
  return { isPending, runRequest };
}
