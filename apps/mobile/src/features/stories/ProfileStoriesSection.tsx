import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactNode, useEffect } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { Section } from '../../ui/Section';
import { SectionRow } from '../../ui/SectionRow';
import { palette } from '../../ui/theme';
import { useStories } from './use-stories';

export function ProfileStoriesSection({ userId }: { userId: string }): ReactNode {
  const { storySync } = useClient();
  const stories = useStories(userId);
  useEffect(() => storySync.invalidateAuthor(userId), [storySync, userId]);
  if (stories.length === 0) return null;
  return (
    <Section>
      <SectionRow
        icon={CirclePlay}
        iconColor={palette.pink}
        label={t('stories.viewStories')}
        value={String(stories.length)}
        onPress={() => router.push(`/stories/${userId}`)}
      />
    </Section>
  );
}
