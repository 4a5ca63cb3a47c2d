import { type LocalMedia, postStories } from '@messenger/client';
import { assertStoryMedia, type StoryAudience } from '@messenger/protocol';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { IsCoveredContext } from '../../../ui/covered-context';
import { useTheme } from '../../../ui/theme';
import { MediaEditor } from '../../media/editor/MediaEditor';
import { AudienceScreen } from '../audience/AudienceScreen';
import { StoryScreen } from '../StoryScreen';
import { StoryCamera } from './StoryCamera';

function AudienceStep({ media, onBack }: { media: LocalMedia[]; onBack: () => void }): ReactNode {
  const client = useClient();
  const { isDark } = useTheme();
  const [isPosted, setIsPosted] = useState(false);

  usePreventRemove(!isPosted, onBack);
  // Navigation must follow the render that stops preventing the route's removal.
  useEffect(() => {
    if (isPosted) router.dismissTo('/');
  }, [isPosted]);

  async function postMedia(audience: StoryAudience): Promise<void> {
    await postStories(client, media, audience);
    setIsPosted(true);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AudienceScreen
        title={t('stories.audience.question')}
        submitLabel={t('stories.post')}
        onSubmit={postMedia}
        onBack={onBack}
      />
    </View>
  );
}

/** The camera, the editor, then the audience. The editor stays mounted, so going back keeps the edits. */
export function NewStoryScreen(): ReactNode {
  const isScreenVisible = useIsScreenVisible();
  const [sourceMedia, setSourceMedia] = useState<LocalMedia[]>([]);
  const [editedMedia, setEditedMedia] = useState<LocalMedia[] | null>(null);

  function acceptMedia(media: LocalMedia[]): Promise<void> {
    media.forEach(assertStoryMedia);
    setEditedMedia(media);
    return Promise.resolve();
  }

  if (sourceMedia.length === 0) {
    return (
      <StoryScreen>
        <StoryCamera onCapture={setSourceMedia} />
      </StoryScreen>
    );
  }
  return (
    <View style={styles.container}>
      <View aria-hidden={editedMedia !== null} collapsable={false} style={styles.container}>
        <IsCoveredContext value={editedMedia !== null || !isScreenVisible}>
          <MediaEditor
            media={sourceMedia}
            submitLabel={t('stories.next')}
            onSubmit={acceptMedia}
            onCancel={() => setSourceMedia([])}
          />
        </IsCoveredContext>
      </View>
      {editedMedia && <AudienceStep media={editedMedia} onBack={() => setEditedMedia(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
