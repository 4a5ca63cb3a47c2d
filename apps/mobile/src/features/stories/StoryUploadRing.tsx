import type { StoryItem } from '@messenger/client';
import type { ReactNode } from 'react';
import { ProgressRing } from '../../ui/ProgressRing';
import { useTheme } from '../../ui/theme';
import { useTransferProgress } from '../media/use-media';

/** Keeps an arc visible while an upload waits for the network. */
const MIN_PROGRESS = 0.05;

export function StoryUploadRing({ story, size }: { story: StoryItem; size: number }): ReactNode {
  const { colors } = useTheme();
  const progress = useTransferProgress(story.attachment.key) ?? 0;
  return <ProgressRing progress={Math.max(MIN_PROGRESS, progress)} size={size} color={colors.accent} />;
}
