import type { GameView } from '@messenger/client';
import type { ReactNode } from 'react';
import { NotebookPage } from '../notebook/NotebookPage';
import { AllBoards } from '../SmallBoard';
import { MoveLog } from './MoveLog';

export function SpectatorPage({ game }: { game: GameView }): ReactNode {
  return (
    <NotebookPage>
      <AllBoards game={game} />
      <MoveLog game={game} />
    </NotebookPage>
  );
}
