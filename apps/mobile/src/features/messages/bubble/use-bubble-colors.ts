import type { MessageView } from '@messenger/client';
import { palette, useTheme } from '../../../ui/theme';

export interface BubbleColors {
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  accentTint: string;
}

export const OUTGOING_COLORS: BubbleColors = {
  text: palette.white,
  secondaryText: palette.dimWhite,
  accent: palette.white,
  onAccent: palette.blue,
  accentTint: palette.blackTint,
};

export function isOutgoing(message: MessageView): boolean {
  return message.status !== null;
}

/** Returns the colors for content inside the bubble of message. */
export function useBubbleColors(message: MessageView): BubbleColors {
  const { colors } = useTheme();
  return isOutgoing(message) ? OUTGOING_COLORS : colors;
}
