import type { GameView } from '@messenger/client';
import type { Move } from '@messenger/protocol';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsScreenVisible } from '../../shell/use-is-screen-visible';
import { getStatusDetail, getStatusTitle } from './game-status';

export function playSelectionHaptic(): void {
  selectionAsync().catch(console.error);
}

function playShotHaptic({ result }: Move): Promise<void> {
  if (result === 'sunk') return notificationAsync(NotificationFeedbackType.Success);
  return impactAsync(result === 'hit' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light);
}

/** While the screen is visible, plays a haptic for each new shot and announces each change to a screen reader. */
export function useGameFeedback(game: GameView): void {
  const isVisible = useIsScreenVisible();
  const previousGameRef = useRef(game);
  useEffect(() => {
    const previousGame = previousGameRef.current;
    previousGameRef.current = game;
    if (!isVisible || game.version === previousGame.version) return;
    const [lastMove] = game.recentMoves;
    if (lastMove && game.moveCount > previousGame.moveCount) playShotHaptic(lastMove).catch(console.error);
    AccessibilityInfo.announceForAccessibility(`${getStatusTitle(game)}. ${getStatusDetail(game)}`);
  }, [game, isVisible]);
}
